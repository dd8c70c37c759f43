import type { ConfigPlugin } from 'expo/config-plugins';

const withNotifee: ConfigPlugin = (config) => config;

export default withNotifee;
