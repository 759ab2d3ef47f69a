const { expo: releaseConfig } = require('../app.json');

/** Expo resolves asset and plugin paths against the project root, which here is dev/. */
function rebasePath(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\//, '../') : value;
}

module.exports = JSON.parse(JSON.stringify(releaseConfig), rebasePath);
