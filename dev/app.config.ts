/// <reference types="node" />
import { type ExpoConfig, getConfig } from 'expo/config';

const { exp: appConfig } = getConfig(`${__dirname}/..`, { skipPlugins: true });

// Native projects are built from the root, so only the fields that the JavaScript bundle reads apply here.
const config: ExpoConfig = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  scheme: appConfig.scheme,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  experiments: { reactCompiler: appConfig.experiments?.reactCompiler },
};

export default config;
