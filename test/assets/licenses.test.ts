/** If one of these fails after a dependency change, run `npm run licenses`. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import licenses from '@/constants/licenses.json';
import {
  collectLicenses,
  listShippedDirectories,
  PROJECT_ROOT,
} from '@/scripts/licenses/collect-licenses';
import { NON_NPM_COMPONENTS } from '@/scripts/licenses/license-sources';

function listEntries(data: typeof licenses) {
  return data.flatMap(({ title, notices, text }) =>
    notices.flatMap(({ names, copyright }) =>
      names.map((name) => ({ name, copyright, title, text })),
    ),
  );
}

it('lists every direct dependency and font with its installed notice and license text', () => {
  const expectedEntries = listEntries(collectLicenses(listShippedDirectories([])));

  expect(listEntries(licenses)).toEqual(expect.arrayContaining(expectedEntries));
});

it('lists no package that is uninstalled or used only in development', () => {
  const lockText = readFileSync(path.join(PROJECT_ROOT, 'package-lock.json'), 'utf8');
  const productionNames = Object.entries<{ dev?: boolean }>(JSON.parse(lockText).packages)
    .filter(([, entry]) => !entry.dev)
    .map(([directory]) => directory.replace(/^.*node_modules\//, ''));
  const knownNames = new Set([...productionNames, ...NON_NPM_COMPONENTS.map(({ name }) => name)]);

  const listedNames = listEntries(licenses).map(({ name }) => name);

  expect(listedNames.filter((name) => !knownNames.has(name))).toEqual([]);
});

it('attributes a bundled file to its innermost package', () => {
  const source = '/node_modules/expo-router/node_modules/@expo/ui/build/index.js';

  expect(listShippedDirectories([source])).toContain(
    '/node_modules/expo-router/node_modules/@expo/ui',
  );
});
