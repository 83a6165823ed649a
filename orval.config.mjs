import { defineConfig } from 'orval';

export default defineConfig({
  vezne: {
    input: 'server/openapi.json',
    output: {
      client: 'axios-functions',
      mode: 'split',
      target: 'mobile/src/api/generated/api.ts',
      override: {
        header: () => [
          'Generated from server/openapi.json by `npm run generate:api`. Do not edit.',
        ],
        mutator: { path: 'mobile/src/api/client.ts', name: 'sendRequest' },
      },
    },
  },
});
