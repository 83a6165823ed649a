import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

// A directory of mobile/src may import only from its own layer and the layers after it.
const LAYERS = [
  ['app'],
  ['providers'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['api'],
  ['stores'],
  ['services'],
  ['i18n', 'theme', 'utils'],
];

function forbidImports(target, directories) {
  return directories.map((directory) => ({
    target: `mobile/src/${target}`,
    from: `mobile/src/${directory}`,
    // The generated types and limits import nothing, so every layer may use them.
    except: directory === 'api' ? ['./generated/api.schemas.ts', './generated/limits.ts'] : [],
  }));
}

const importZones = [
  ...LAYERS.flatMap((layer, index) =>
    layer.flatMap((target) => forbidImports(target, LAYERS.slice(0, index).flat())),
  ),
  ...forbidImports('components/ui', ['hooks', 'sync', 'api']),
  { target: 'mobile/src', from: ['mobile/dev', 'mobile/test'] },
];

const DEEP_IMPORT_MESSAGE = 'Import by deep path: the index adds megabytes of bytecode.';

export default defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '**/generated/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      // tsc checks these, and the rules parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: DEEP_IMPORT_MESSAGE, allowTypeImports: true },
        { name: 'date-fns', message: DEEP_IMPORT_MESSAGE },
        { name: 'date-fns/locale', message: DEEP_IMPORT_MESSAGE },
      ],
    },
  },
]);
