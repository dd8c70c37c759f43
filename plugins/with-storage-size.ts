import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import { STORAGE_SIZE_MEGABYTES } from '../constants/storage';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(STORAGE_SIZE_MEGABYTES) },
    ];
    return gradleConfig;
  });

export default withStorageSize;
