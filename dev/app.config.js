const path = require('node:path');

const { expo: releaseConfig } = require('../app.json');

/** Expo resolves asset and plugin paths against the project root, which here is dev/. */
function rebasePath(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\//, '../') : value;
}

const config = JSON.parse(JSON.stringify(releaseConfig), rebasePath);
// The favicon is the exception: Expo resolves it against the working directory.
config.web.favicon = path.resolve(__dirname, config.web.favicon);

module.exports = config;
