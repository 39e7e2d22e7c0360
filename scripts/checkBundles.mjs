// Builds both release bundles and compiles them to Hermes bytecode. Neither may contain dev/.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { resolve, sep } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_MEGABYTES = 10;
const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const inputOptions = `--platform ${platform} --dev false --minify false --entry-file index.js`;
  const outputOptions = `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map --assets-dest ${OUTPUT_DIRECTORY}`;
  execFileSync('npx', `react-native bundle ${inputOptions} ${outputOptions}`.split(' '), {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { HOODPIN_API_URL: 'https://api.example.com', ...process.env },
  });

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = sources.filter(source => resolve(source).startsWith(resolve('dev') + sep));
  assert.deepEqual(devModules, [], `the ${platform} release bundle contains ${devModules}`);

  // The options of a release build: with a source map, the bytecode holds no debug information.
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  const megabytes = statSync(`${bundlePath}.hbc`).size / 1_000_000;
  assert(
    megabytes < MAX_BYTECODE_MEGABYTES,
    `the ${platform} bytecode has ${megabytes} MB, over ${MAX_BYTECODE_MEGABYTES} MB`,
  );

  console.log(
    `${platform}: ${sources.length} modules, none from dev/, ${megabytes.toFixed(1)} MB of bytecode`,
  );
}
