/** No compiler checks the boundary between TypeScript and Kotlin, so these tests do. */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { TICK_INTERVAL_MS } from '@/domain/durations';
import type { FallbackEntry, TriggerPlan } from '@/domain/trigger-plan';

import {
  KOTLIN_DIRECTORY,
  PROJECT_ROOT,
  listCaptures,
  readKotlinFile,
  readProjectFile,
} from './project-files';

const TYPESCRIPT_TYPES: Record<string, string> = {
  Boolean: 'boolean',
  Double: 'number',
  Int: 'number',
  String: 'string',
};

const declaration = readProjectFile('modules/alarm-runtime/index.ts');
const definition = readKotlinFile('AlarmRuntimeModule');

function listDeclaredSignatures(): string[] {
  return [...declaration.matchAll(/^ {2}(\w+)\((.*)\): (Promise)?/gm)].map(
    ([, name, parameters, promise]) => `${promise ? 'async ' : ''}${name}(${parameters})`,
  );
}

function listDefinedSignatures(): string[] {
  const pattern = /(Async)?Function(?:<.+>)?\("(\w+)"\) \{(?: (.+) ->)?$/gm;
  return [...definition.matchAll(pattern)].map(([, async, name, parameterList = '']) => {
    const parameters = [...parameterList.matchAll(/(\w+): (\w+)/g)]
      .filter(([, , type]) => type !== 'Promise')
      .map(([, parameterName, type = '']) => `${parameterName}: ${TYPESCRIPT_TYPES[type]}`);
    return `${async ? 'async ' : ''}${name}(${parameters.join(', ')})`;
  });
}

it('declares the functions that Kotlin defines, with the same parameters', () => {
  expect(listDefinedSignatures()).toContain('async setWakeUpSchedule(scheduleJson: string)');
  expect(listDeclaredSignatures().sort()).toEqual(listDefinedSignatures().sort());
});

it('declares the events that Kotlin registers and sends', () => {
  const declaredNames = listCaptures(declaration, /^ {2}(on\w+):/gm).sort();
  const registeredNames = listCaptures(/Events\(.+\)/.exec(definition)?.[0] ?? '', /"(\w+)"/g);

  expect(declaredNames).toContain('onTick');
  expect(registeredNames.sort()).toEqual(declaredNames);
  expect(listCaptures(definition, /sendEvent\("(\w+)"/g).sort()).toEqual(declaredNames);
});

it('requires the module by its Kotlin name', () => {
  const [name] = listCaptures(definition, /Name\("(\w+)"\)/g);

  expect(declaration).toContain(`requireNativeModule<AlarmRuntimeModule>('${name}')`);
});

it('parses every field of the wake-up schedule', () => {
  type FieldName = keyof FallbackEntry | Exclude<keyof TriggerPlan, 'ringTriggers'>;
  const expectedFields: Record<FieldName, string> = {
    startTimesMs: 'JSONArray',
    fallbackEntries: 'JSONArray',
    occurrenceId: 'String',
    triggerAtMs: 'Long',
    expiresAtMs: 'Long',
    volume: 'Int',
    vibrate: 'Boolean',
  };

  const reads = [...readKotlinFile('WakeUpSchedule').matchAll(/\.get(\w+)\("(\w+)"\)/g)];

  expect(Object.fromEntries(reads.map(([, type, name]) => [name, type]))).toEqual(expectedFields);
});

it('ticks at the interval that the domain assumes', () => {
  expect(readKotlinFile('SessionService')).toContain(`TICK_INTERVAL_MS = ${TICK_INTERVAL_MS}L`);
});

it('defines exactly the string resources that Kotlin uses', () => {
  const usedNames = readdirSync(path.join(PROJECT_ROOT, KOTLIN_DIRECTORY)).flatMap((fileName) =>
    listCaptures(readKotlinFile(path.parse(fileName).name), /R\.string\.(\w+)/g),
  );
  const resources = readProjectFile(
    'modules/alarm-runtime/android/src/main/res/values/strings.xml',
  );

  expect(listCaptures(resources, /name="(\w+)"/g).sort()).toEqual(usedNames.sort());
});
