// Copies each text field's maxLength from the OpenAPI file, so that forms share the server's limits.
import { readFileSync, writeFileSync } from 'node:fs';

const openapi = JSON.parse(readFileSync(new URL('../server/openapi.json', import.meta.url)));

const maxLengths = {};
for (const [schemaName, schema] of Object.entries(openapi.components.schemas)) {
  for (const [field, property] of Object.entries(schema.properties ?? {})) {
    const { maxLength } = property.anyOf?.[0] ?? property;
    if (maxLength !== undefined) {
      maxLengths[schemaName] = { ...maxLengths[schemaName], [field]: maxLength };
    }
  }
}

writeFileSync(
  new URL('../mobile/src/api/generated/limits.ts', import.meta.url),
  '/** Generated from server/openapi.json by `npm run generate:api`. Do not edit. */\n' +
    `export const MAX_LENGTHS = ${JSON.stringify(maxLengths, null, 2)} as const;\n`,
);
