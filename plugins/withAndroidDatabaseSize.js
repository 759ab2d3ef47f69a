const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

/** Raises the AsyncStorage database limit on Android from its default of 6 MB. */
module.exports = function withAndroidDatabaseSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    gradleConfig.modResults = [...otherProperties, SIZE_PROPERTY];
    return gradleConfig;
  });
};
