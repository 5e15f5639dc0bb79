const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The top-level directories that each shipped layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  constants: [],
  domain: ['constants'],
  services: ['domain', 'constants'],
  hooks: ['services', 'domain', 'constants'],
  components: ['hooks', 'services', 'domain', 'constants'],
  app: ['components', 'hooks', 'services', 'domain', 'constants'],
  adapters: ['modules', 'services', 'domain', 'constants'],
  modules: [],
};
const SHIPPED_LAYERS = Object.keys(ALLOWED_IMPORTS);
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

const layerZones = SHIPPED_LAYERS.flatMap((layer) =>
  [...SHIPPED_LAYERS, ...UNSHIPPED_DIRECTORIES]
    .filter((source) => source !== layer && !ALLOWED_IMPORTS[layer].includes(source))
    .map((source) => ({ target: `./${layer}`, from: `./${source}` })),
);

const DEVICE_LIBRARIES = {
  regex:
    '^(@notifee/|@react-native-async-storage/|react-native-android-widget|expo-(audio|battery|' +
    'brightness|camera|constants|crypto|document-picker|file-system|haptics|image-picker|' +
    'keep-awake|screen-orientation))',
  message: 'Only adapters/ imports device libraries. Use a port from services/ports.ts.',
};
const UI_LIBRARIES = {
  regex: '^(react|expo|@expo|@tanstack|@shopify)',
  message: 'domain/ and services/ run without React and native libraries.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|zod|@expo/vector-icons|@expo-google-fonts/outfit)$',
  message: 'The root entry bundles the whole package. Import a subpath.',
};

const MISSING_IN_HERMES = 'Hermes does not implement this function, although Node does.';
const STALE_IN_HERMES =
  'Hermes keeps the time zone of the process start. Use domain/local-time.ts.';
const LOCAL_DATE_METHODS = ['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes']
  .flatMap((field) => [`get${field}`, `set${field}`])
  .concat('getTimezoneOffset', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString');

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  globalIgnores(['android', '**/dist', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.tsx', `{${SHIPPED_LAYERS.join(',')}}/**/*.ts?(x)`],
    rules: {
      'no-empty': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './adapters', from: './services', except: ['./ports.ts'] },
            { target: './index.tsx', from: UNSHIPPED_DIRECTORIES.map((name) => `./${name}`) },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Platform', property: 'OS', message: 'Shipped code targets Android only.' },
        ...LOCAL_DATE_METHODS.map((property) => ({ property, message: STALE_IN_HERMES })),
      ],
      ...restrictImports(BARREL_IMPORTS),
    },
  },
  {
    files: ['{app,components,hooks,constants}/**/*.ts?(x)'],
    rules: restrictImports(BARREL_IMPORTS, DEVICE_LIBRARIES),
  },
  {
    files: ['{domain,services}/**/*.ts'],
    rules: restrictImports(BARREL_IMPORTS, DEVICE_LIBRARIES, UI_LIBRARIES),
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
