import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**'];

const developmentCode = {
  regex: '(^|/)(dev|test|preview)/',
  message: 'Production source must not import from dev/, test/ or preview/.',
};
const hardwareModules = {
  regex:
    '^(expo-(camera|crypto|file-system|haptics|localization|location|notifications|secure-store|task-manager)|react-native-(maps|compressor)|@react-native-async-storage/|@react-native-community/netinfo)|/device/native/',
  message: 'Only src/device/native/ imports hardware modules. Use the Device interfaces.',
};
const userInterfaceModules = {
  regex: '^(react|react-native|expo-router)$|/(features|routes|ui)/',
  message: 'This layer runs with no screen mounted and must not import user interface code.',
};
const featureModules = {
  regex: '/(features|routes)/',
  message: 'Imports point one way: routes, features, then ui and sync.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentCode, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', '.data/', 'mobile/{ios,android}/']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: [...TEST_FILES, '**/*.{js,mjs,cjs}'], extends: [tseslint.configs.disableTypeChecked] },
  { files: ['{mobile,preview}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(['{contract,server,mobile}/src/**', 'mobile/index.ts'], []),
  restrictImports(['mobile/src/{features,routes}/**'], [hardwareModules]),
  restrictImports(['mobile/src/ui/**'], [hardwareModules, featureModules]),
  restrictImports(['mobile/src/{sync,i18n}/**'], [hardwareModules, userInterfaceModules]),
);
