const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server has its own node_modules and data files, which Metro would otherwise crawl and watch.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const escapedServerDirectory = serverDirectory.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
config.resolver.blockList = [...config.resolver.blockList, new RegExp(`^${escapedServerDirectory}`)];

// Release bundles inline these values, and Metro would otherwise reuse the previous build's.
config.cacheVersion += JSON.stringify([process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN]);

module.exports = config;
