const lucideIndexRestriction = {
  name: 'lucide-react-native',
  message:
    'Import from lucide-react-native/icons/NAME: the package index bundles every icon.',
  allowTypeImports: true,
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/all'],
  ignorePatterns: [
    'android/',
    'ios/',
    'server/',
    'dist/',
    'coverage/',
    'playwright-report/',
    'src/services/api/schema.ts',
  ],
  rules: {
    // Hints are optional in both platforms' guidelines; labels are required props.
    'react-native-a11y/has-accessibility-hint': 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              lucideIndexRestriction,
              { name: 'zod', message: 'Import from zod/mini.' },
              { name: 'date-fns', message: 'Import from date-fns/FUNCTION.' },
            ],
            patterns: [
              {
                group: ['**/dev/**', 'react-native-web', 'react-dom'],
                message:
                  'src/ must build without dev/ and the preview packages.',
              },
            ],
          },
        ],
      },
    },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    { files: ['dev/testing/**'], env: { jest: true } },
  ],
};
