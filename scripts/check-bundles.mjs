// Checks the exported iOS and Android bundles: their size, and that they hold only production code.
import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 8_000_000;

for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(`mobile/dist/_expo/static/js/${platform}/*.hbc`);
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  console.log(`${platform}: ${size} bytes of bytecode, ${ownSources.length} project modules`);

  assert.ok(ownSources.some((source) => source.endsWith('src/registerApp.tsx')));
  assert.deepEqual(
    ownSources.filter((source) => /(^|mobile)\/(dev|test)\//.test(source)),
    [],
  );
  assert.ok(size <= MAX_BYTECODE_BYTES, `${bundlePath} exceeds ${MAX_BYTECODE_BYTES} bytes`);
}
