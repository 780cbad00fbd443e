import {statSync} from 'node:fs';
import path from 'node:path';
import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_FILES = ['App.tsx', 'src/**'];
const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

const IMPORT_RESTRICTIONS = {
  tooling: {
    regex: '(^|/)(dev|e2e|benchmarks|__tests__)(/|$)',
    message: 'Production code must not import dev tooling or tests.',
  },
  server: {regex: '(^|/)server(/|$)', message: 'Share code with the server through contract/.'},
  app: {
    regex: '\\.\\./src/|^react(-native)?$',
    message: 'Share code with the app through contract/.',
  },
  nativeAdapters: {regex: '^\\..*/native(/|$)', message: 'Only index.js imports platform/native.'},
  nativeLibraries: {
    regex:
      '^(react-native-(maps|geolocation-service|image-picker|keychain|config|localize|blob-util|' +
      'background-fetch|haptic-feedback|share)|' +
      '@(notifee|bugsnag|bam\\.tech|react-native-(community|async-storage|clipboard))/)',
    message: 'Reach the device through PlatformServices.',
  },
  deviceApis: {
    regex: '^react-native$',
    importNames: ['Alert', 'AppState', 'Linking', 'PermissionsAndroid', 'RefreshControl', 'Share'],
    message: 'Reach the device through PlatformServices.',
  },
  components: {
    regex: '/(components|navigation|hooks)/(?!slice|sagas|selectors)',
    message: 'Imports point from components to the store.',
  },
  jobList: {
    regex: '^(\\.\\./)+jobs(/index)?$',
    message: 'jobs/index.ts imports every module, so only the entry points import it.',
  },
  store: {regex: '/store/', message: 'Imports point from the store to services.'},
  services: {
    regex: '/services/|^(axios|socket\\.io-client)$',
    message: 'Components dispatch and select; sagas call services.',
  },
};

function restrictImports(files, restrictionNames) {
  const patterns = restrictionNames.map(name => IMPORT_RESTRICTIONS[name]);
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

// Lowest first. A directory imports only from lower layers, types aside. A file beside the
// directories is listed if it imports from them.
const STORE_LAYERS = [
  ['persistence'],
  ['device'],
  ['notices', 'preferences', 'formDrafts', 'socket'],
  ['connectivity'],
  ['requests'],
  ['users'],
  ['plans'],
  ['session'],
  ['navigation', 'photos', 'settings', 'report', 'groups'],
  ['location'],
  ['availability'],
  ['explore'],
  ['planForm'],
  ['planDetail'],
  ['chat'],
  ['sendQueue'],
  ['notifications'],
  ['sync'],
  ['rootReducer', 'rootSaga', 'storableState', 'backgroundRefresh'],
  ['createStore'],
];
const SERVER_LAYERS = [
  ['i18n'],
  ['errors'],
  ['db'],
  ['events'],
  ['access', 'jobs', 'mail', 'search'],
  ['http'],
  ['pages'],
  ['modules'],
  ['dependencies', 'migrateDatabase'],
  ['cli', 'landing', 'realtime'],
  ['app'],
  ['main'],
];
const MODULE_LAYERS = [
  ['media', 'places', 'calendar'],
  ['users', 'legal'],
  ['auth'],
  ['notifications'],
  ['messages'],
  ['availability'],
  ['plans'],
  ['chat', 'groups'],
  ['invitations', 'people'],
  ['moderation'],
  ['account'],
];

/** Reports an import between two entries of `root` unless it points to a lower layer. */
const layersRule = {
  meta: {schema: false},
  create(context) {
    function checkImport({source, importKind, exportKind}) {
      if (!source?.value.startsWith('.') || (importKind ?? exportKind) === 'type') return;
      const target = path.resolve(path.dirname(context.filename), source.value);
      for (const {root, layers} of context.options) {
        const rootPath = path.join(import.meta.dirname, root);
        const [from, to] = [context.filename, target].map(file =>
          path
            .relative(rootPath, file)
            .split(path.sep)[0]
            .replace(/\.[jt]s$/, ''),
        );
        const isDirectory = name =>
          name !== '..' &&
          statSync(path.join(rootPath, name), {throwIfNoEntry: false})?.isDirectory();
        const [fromIndex, toIndex] = [from, to].map(name =>
          layers.findIndex(layer => layer.includes(name)),
        );
        if (from === to || from === '..') continue;
        if (toIndex < 0 ? isDirectory(to) : toIndex >= fromIndex)
          context.report({node: source, message: `${root}/${to} is not in a layer below ${from}.`});
      }
    }
    return {'ImportDeclaration, ExportAllDeclaration, ExportNamedDeclaration': checkImport};
  },
};

const APP_RESTRICTIONS = ['tooling', 'server', 'nativeAdapters', 'nativeLibraries', 'deviceApis'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    '**/dist',
    '**/build',
    'dev/.data',
    '**/test-results',
    '**/playwright-report',
  ]),
  js.configs.recommended,
  {
    rules: {eqeqeq: 'error'},
    linterOptions: {reportUnusedDisableDirectives: 'error'},
  },
  {files: ['**/*.{js,cjs,mjs}'], languageOptions: {globals: globals.node}},
  {files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended]},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true, allowedNames: ['createStyles']},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}]},
  },
  {
    files: ['**/*.tsx', 'src/**/use*.ts'],
    extends: [react.configs.flat.recommended, react.configs.flat['jsx-runtime']],
    plugins: {'react-hooks': reactHooks},
    settings: {react: {version: 'detect'}},
    rules: {
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/__tests__/**'],
    extends: [jest.configs['flat/recommended']],
    rules: {'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}]},
  },

  restrictImports(APP_FILES, APP_RESTRICTIONS),
  restrictImports(['src/{components,hooks,navigation}/**'], [...APP_RESTRICTIONS, 'services']),
  restrictImports(['src/store/**'], [...APP_RESTRICTIONS, 'components']),
  restrictImports(['src/services/**'], [...APP_RESTRICTIONS, 'components', 'store']),
  restrictImports(['src/platform/**'], [...APP_RESTRICTIONS, 'components', 'store', 'services']),
  restrictImports(
    ['src/platform/native/**'],
    ['tooling', 'server', 'components', 'store', 'services'],
  ),
  restrictImports(['contract/src/**'], ['tooling', 'server', 'app']),
  restrictImports(['server/src/**'], ['tooling', 'app', 'jobList']),
  restrictImports(['index.js'], ['tooling', 'server']),
  {
    files: ['src/store/**', 'server/src/**'],
    // The list of every module's jobs belongs to the entry points.
    ignores: ['server/src/jobs/index.ts'],
    plugins: {nowish: {rules: {layers: layersRule}}},
    rules: {
      'nowish/layers': [
        'error',
        {root: 'src/store', layers: STORE_LAYERS},
        {root: 'server/src', layers: SERVER_LAYERS},
        {root: 'server/src/modules', layers: MODULE_LAYERS},
      ],
    },
  },

  {
    // A browser implements all of these, so the preview cannot reveal their use.
    files: [...APP_FILES, 'contract/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'structuredClone', 'TextDecoder', 'URL'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'toSorted'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          ...[
            'DisplayNames',
            'DurationFormat',
            'ListFormat',
            'Locale',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({object: 'Intl', property})),
        ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
      ],
    },
  },
);
