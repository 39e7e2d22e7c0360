// Builds both release bundles, and fails if either contains a module from dev/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { resolve, sep } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bundleOptions = `--platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execFileSync('npx', ['react-native', 'bundle', ...bundleOptions.split(' ')], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { HOODPIN_API_URL: 'https://api.example.com', ...process.env },
  });

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = sources.filter(source => resolve(source).startsWith(resolve('dev') + sep));
  if (devModules.length > 0) {
    throw new Error(`the ${platform} release bundle contains ${devModules.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
