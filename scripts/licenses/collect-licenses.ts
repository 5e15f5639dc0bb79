import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LICENSE_SOURCES, NON_NPM_COMPONENTS, type LicensedComponent } from './license-sources';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE_PATTERN = /^copyright (\(c\)|©|\d).*$/gim;

interface PackageManifest {
  name: string;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface License {
  title: string;
  /** The components under this license, grouped by their copyright notice. */
  notices: { names: string[]; copyright: string }[];
  text: string;
}

const readText = (...segments: string[]): string =>
  readFileSync(path.join(PROJECT_ROOT, ...segments), 'utf8');

const readManifest = (directory: string): PackageManifest =>
  JSON.parse(readText(directory, 'package.json'));

/** Returns the packages in the bundle's `sources`, and the direct dependencies, which may be native. */
export function listShippedDirectories(sources: readonly string[]): string[] {
  const bundled = sources.flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
  const direct = Object.keys(readManifest('.').dependencies ?? {});
  return [...new Set([...bundled, ...direct.map((name) => `/node_modules/${name}`)])];
}

/** A package without a license file is credited to its `author`, if it names one. */
function readPackageLicense(directory: string): LicensedComponent {
  const { name, license, author = '' } = readManifest(directory);
  const fileName = readdirSync(path.join(PROJECT_ROOT, directory)).find((entry) =>
    /^license(\.\w+)?$/i.test(entry),
  );
  const lines = fileName && readText(directory, fileName).match(COPYRIGHT_LINE_PATTERN);
  const authorName = typeof author === 'string' ? author : author.name;
  return {
    name,
    // The second part of "MIT AND OFL-1.1" covers a font, which `NON_NPM_COMPONENTS` lists.
    licenseId: license.replace(/ AND .*/, ''),
    copyright: lines ? [...new Set(lines)].join('\n') : authorName,
  };
}

/** Joins the hard-wrapped lines of each paragraph, so that a narrow screen can wrap them. */
function readLicenseText(file: string, startMarker: string): string {
  const text = readText('node_modules', file);
  const startIndex = text.indexOf(startMarker);
  if (startIndex < 0) throw new Error(`file=${file} does not contain startMarker="${startMarker}"`);
  return text
    .slice(startIndex)
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function groupByCopyright(components: readonly LicensedComponent[]): License['notices'] {
  const namesByCopyright = new Map<string, Set<string>>();
  for (const { name, copyright } of components) {
    namesByCopyright.set(copyright, (namesByCopyright.get(copyright) ?? new Set()).add(name));
  }
  return [...namesByCopyright].map(([copyright, names]) => ({ names: [...names], copyright }));
}

/** Returns each license once, with the components of `packageDirectories` that it covers. */
export function collectLicenses(packageDirectories: readonly string[]): License[] {
  const components = [
    ...NON_NPM_COMPONENTS,
    ...[...packageDirectories].sort().map(readPackageLicense),
  ];
  const unknown = components.find(({ licenseId }) => !(licenseId in LICENSE_SOURCES));
  if (unknown) {
    throw new Error(`LICENSE_SOURCES lacks licenseId=${unknown.licenseId} of ${unknown.name}`);
  }
  return Object.entries(LICENSE_SOURCES)
    .map(([id, { title, file, startMarker }]) => ({
      title,
      notices: groupByCopyright(components.filter(({ licenseId }) => licenseId === id)),
      text: readLicenseText(file, startMarker),
    }))
    .filter(({ notices }) => notices.length > 0);
}
