import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the `fetch` background mode, which expo-task-manager adds and no task here uses. */
export const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
