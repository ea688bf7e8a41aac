import { type ConfigPlugin, type ExportedConfig, withPlugins } from 'expo/config-plugins';

/** Firebase's plugins demand both platforms' files. This keeps them to the platforms that have one. */
const withFirebase: ConfigPlugin = (config: ExportedConfig) => {
  const before = { ios: { ...config.mods?.ios }, android: { ...config.mods?.android } };
  const after: ExportedConfig = withPlugins(config, [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
  ]);
  return {
    ...after,
    mods: {
      ios: config.ios?.googleServicesFile ? after.mods?.ios : before.ios,
      android: config.android?.googleServicesFile ? after.mods?.android : before.android,
    },
  };
};

export default withFirebase;
