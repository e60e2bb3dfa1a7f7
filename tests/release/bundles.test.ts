import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 4_820_000;

function getBundlePath(platform) {
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
}

before(() => {
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    { stdio: 'pipe' },
  );
});

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle contains nothing from dev/`, () => {
    const { sources } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));
    assert.ok(sources.includes('/src/App.tsx'));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|e2e|tests)\/|react-native-web/.test(source)),
      [],
    );
  });
}

test('the Android bytecode is within its size budget', (context) => {
  const { size } = statSync(getBundlePath('android'));
  context.diagnostic(`Android bytecode: ${size} bytes`);
  assert.ok(size < MAX_BYTECODE_BYTES);
});
