/** Fails unless the exported iOS and Android bundles are free of code from dev/ and test/. */
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');

function listBundledSources(platform) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName))).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  const devSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.ok(
    sources.includes('/AppRoot.js'),
    `the ${platform} source map does not list /AppRoot.js`,
  );
  assert.deepEqual(devSources, [], `the ${platform} bundle includes ${devSources.join(', ')}`);
  console.log(`${platform} bundle: ${sources.length} modules, none from dev/ or test/`);
}
