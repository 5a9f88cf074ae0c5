const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/**
 * Android caps AsyncStorage at 6 MB, which a few years of workouts would fill.
 * @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>}
 */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key),
      { type: 'property', key, value: String(megabytes) },
    ];
    return gradle;
  });
