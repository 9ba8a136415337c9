const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'The app must build with dev/, test/ and e2e/ deleted.',
};
const ADAPTER_IMPORTS = {
  group: ['@device/*', '**/device/**'],
  message: 'Only index.ts imports device adapters.',
};
const USER_INTERFACE_IMPORTS = {
  group: [
    'react',
    'react-native',
    'react-native-*',
    '!react-native-uuid',
    '@react-*/*',
    '@shopify/*',
    '@app/*',
    '@components/*',
  ],
  message: 'This layer must not depend on React or React Native.',
};
const SERVICE_IMPORTS = {
  group: ['@services/*'],
  message: 'Pure modules must not depend on services.',
};

const CLOSURE_IN_LOOP = {
  selector:
    ':matches(ForStatement, ForOfStatement, WhileStatement) > BlockStatement :function:not(CallExpression[callee.property.name=/^(every|filter|find|findIndex|flatMap|forEach|from|map|reduce|some|sort)$/] > *)',
  message:
    'In a worklet, Hermes shares loop variables between iterations; create this closure outside the loop.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:prettier/recommended'],
  ignorePatterns: ['dist/', 'coverage/', 'playwright-report/'],
  rules: {
    // eslint-config-prettier turns this rule off.
    curly: 'error',
    // FFT indexing and binary file formats need bitwise operators.
    'no-bitwise': 'off',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['index.ts', 'src/**'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/{decoder,spectrum,utils}/**'],
      rules: { 'no-restricted-syntax': ['error', CLOSURE_IN_LOOP] },
    },
    restrictImports(['src/**'], [TOOLING_IMPORTS, ADAPTER_IMPORTS]),
    restrictImports(['./index.ts', 'src/device/**'], [TOOLING_IMPORTS]),
    restrictImports(
      ['src/services/**'],
      [TOOLING_IMPORTS, ADAPTER_IMPORTS, USER_INTERFACE_IMPORTS],
    ),
    restrictImports(
      ['src/{decoder,spectrum,picture}/**'],
      [
        TOOLING_IMPORTS,
        ADAPTER_IMPORTS,
        USER_INTERFACE_IMPORTS,
        SERVICE_IMPORTS,
      ],
    ),
  ],
};
