// Fails if a release bundle contains a development module, according to its source map.
// Usage: node .ci/checkReleaseBundles.js <output directory of `npm run build`>
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android', 'web'];
const RELEASE_ENTRY = '/index.ts';
const DEVELOPMENT_MODULE = /^\/(dev|test|e2e|bench)\//;

function readModulePaths(bundleDirectory) {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

function checkBundle(outputDirectory, platform) {
  const modulePaths = readModulePaths(path.join(outputDirectory, '_expo/static/js', platform));
  // A missing source map or a changed path format would otherwise pass the check.
  if (!modulePaths.includes(RELEASE_ENTRY)) {
    throw new Error(`The ${platform} source maps do not list ${RELEASE_ENTRY}.`);
  }
  const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentPaths.join(', ')}.`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, no development module`);
}

PLATFORMS.forEach((platform) => checkBundle(process.argv[2], platform));
