import { readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const UI_LAYERS = ['components', 'domain', 'i18n', 'styles'];
const DATA_LAYERS = ['catalog', 'config', 'domain', 'services'];

/** The other directories of src/ that each directory may import. */
const ALLOWED_IMPORTS_BY_LAYER = {
  domain: [],
  config: [],
  native: [],
  catalog: ['domain'],
  i18n: ['domain'],
  styles: ['domain'],
  services: ['config', 'domain', 'native'],
  store: [...DATA_LAYERS, 'i18n'],
  hooks: [...DATA_LAYERS, 'i18n', 'store'],
  components: UI_LAYERS,
  map: UI_LAYERS,
  screens: [...UI_LAYERS, ...DATA_LAYERS, 'hooks', 'map', 'store'],
};

const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-file-access',
  'react-native-haptic-feedback',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
];

const RAW_CONTROL_NAMES = /^(Legacy)?(Pressable|Touchable.*|.*Button|Switch|PanResponder)$/;
const PRESSABLE_PRIMITIVE_NAMES =
  /^(Animated)?(Text|Svg|G|Path|Rect|Circle|Ellipse|Line|Polygon|Polyline|Use)$/;
const RAW_TAP_PROP_NAMES = /^on(BackdropPress|ResponderRelease|TouchEnd|PointerUp|Click)$/;
const UNGUARDED = ':not(:has(CallExpression[callee.name="guardPress"]))';

/** The ways to receive a tap that bypass src/components/common/tapGuard.ts. */
const UNGUARDED_TAP_SYNTAX = [
  {
    selector: `ImportDeclaration[source.value=/^(react-native(-gesture-handler)?$|@gorhom)/] > ImportSpecifier[imported.name=${RAW_CONTROL_NAMES}]`,
    message: 'Use Touchable, which ignores the second tap of a double tap.',
  },
  {
    selector: `JSXOpeningElement:matches([name.name=${PRESSABLE_PRIMITIVE_NAMES}], [name.property.name="Text"]) > JSXAttribute[name.name="onPress"]${UNGUARDED}`,
    message: 'Use Touchable or TextSpan, or wrap the handler in guardPress().',
  },
  {
    selector: `JSXAttribute[name.name=${RAW_TAP_PROP_NAMES}]${UNGUARDED}`,
    message: 'Use the onPress of a Touchable, or wrap the handler in guardPress().',
  },
  {
    selector:
      'Program:not(:has(ImportSpecifier[imported.name="useGestureGuard"])) ImportSpecifier[imported.name="useTapGesture"]',
    message: 'Pass the taps of useTapGesture() through useGestureGuard().',
  },
];

/** A handler that declares its error and never reads it fails `no-unused-vars` instead. */
const STRAY_TEXT_SYNTAX = {
  selector:
    'JSXElement[openingElement.name.name!=/^(AppText|TextSpan)$/] > JSXExpressionContainer > Literal[value=" "]',
  message: 'A phone rejects text outside AppText, although the preview renders it.',
};

const DISCARDED_ERROR_SYNTAX = [
  'CatchClause[param=null]',
  // The `catch` of a zod schema sets a default value.
  'CallExpression[callee.property.name="catch"][callee.object.name!=/[sS]chema$/][arguments.0.params.length=0]',
  'CallExpression[callee.property.name="then"][arguments.1.params.length=0]',
].map(selector => ({
  selector,
  message: 'Pass the error to logger.logError, rethrow it, or return it as a cause.',
}));

const APP_PATHS = ['./src', './App.tsx', './index.js'];

const screenDirectories = readdirSync('src/screens', { recursive: true })
  .filter(filePath => filePath.endsWith('Screen.tsx'))
  .map(dirname);

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...new Set([layer, ...allowedLayers])],
  })),
  ...screenDirectories.map(directory => ({
    target: `./src/screens/${directory}`,
    from: './src/screens',
    except: [
      directory,
      `${dirname(directory)}/shared`,
      `${dirname(dirname(directory))}/shared`,
      'shared',
    ],
    message: 'A screen imports no other screen. Move the module to a shared/ directory.',
  })),
  { target: './src/screens/shared', from: './src/screens', except: ['shared'] },
  { target: ['./server', './protocol'], from: './src', except: ['domain'] },
  { target: './src/domain', from: './protocol' },
  { target: [...APP_PATHS, './protocol'], from: ['./server', './scripts'] },
  { target: [...APP_PATHS, './protocol', './server', './scripts'], from: './dev' },
];

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'generated', 'screenshots', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro loads assets, and defers large JSON modules, through `require`.
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/services/*/{d,D}evice*'],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_LIBRARIES] },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/components/common/Touchable.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...UNGUARDED_TAP_SYNTAX,
        ...DISCARDED_ERROR_SYNTAX,
        STRAY_TEXT_SYNTAX,
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'node:*', ...DEVICE_LIBRARIES] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Take a RandomSource as a parameter.' },
      ],
    },
  },
);
