/** What the generator cannot read from a package's own metadata. */

export interface LicensedComponent {
  name: string;
  /** An SPDX identifier, which must be a key of `LICENSE_SOURCES`. */
  licenseId: string;
  copyright: string;
}

/** An installed copy of each license. The terms run from `startMarker` to the end of `file`. */
export const LICENSE_SOURCES: Record<string, { title: string; file: string; startMarker: string }> =
  {
    'OFL-1.1': {
      title: 'SIL Open Font License 1.1',
      file: '@expo-google-fonts/outfit/LICENSE_FONT',
      startMarker: 'PREAMBLE',
    },
    MIT: {
      title: 'MIT License',
      file: 'react/LICENSE',
      startMarker: 'Permission is hereby granted',
    },
    'Apache-2.0': {
      title: 'Apache License 2.0',
      file: '@expo-google-fonts/material-symbols/LICENSE_FONT',
      startMarker: 'TERMS AND CONDITIONS FOR USE',
    },
    'BSD-3-Clause': {
      title: 'BSD 3-Clause License',
      file: 'hoist-non-react-statics/LICENSE.md',
      startMarker: 'Redistribution and use',
    },
    ISC: { title: 'ISC License', file: 'semver/LICENSE', startMarker: 'Permission to use' },
    '0BSD': {
      title: 'BSD Zero Clause License',
      file: 'tslib/LICENSE.txt',
      startMarker: 'Permission to use',
    },
  };

/** The fonts inside npm packages, and the main Android libraries that Gradle adds. */
export const NON_NPM_COMPONENTS: LicensedComponent[] = [
  {
    name: 'Outfit typeface',
    licenseId: 'OFL-1.1',
    copyright: 'Copyright 2021 The Outfit Project Authors',
  },
  { name: 'Feather icons', licenseId: 'MIT', copyright: 'Copyright (c) 2013-2023 Cole Bemis' },
  { name: 'Material Symbols', licenseId: 'Apache-2.0', copyright: 'Google LLC' },
  { name: 'Guava', licenseId: 'Apache-2.0', copyright: 'The Guava Authors' },
  { name: 'AndroidX', licenseId: 'Apache-2.0', copyright: 'The Android Open Source Project' },
  { name: 'Kotlin', licenseId: 'Apache-2.0', copyright: 'JetBrains s.r.o.' },
  { name: 'OkHttp', licenseId: 'Apache-2.0', copyright: 'Square, Inc.' },
  { name: 'EventBus', licenseId: 'Apache-2.0', copyright: 'Markus Junginger, greenrobot' },
  {
    name: 'Hermes',
    licenseId: 'MIT',
    copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  },
  {
    name: 'Fresco',
    licenseId: 'MIT',
    copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  },
];
