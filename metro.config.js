const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server has its own node_modules and data files, which Metro would otherwise crawl and watch.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const escapedServerDirectory = serverDirectory.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
config.resolver.blockList = [...config.resolver.blockList, new RegExp(`^${escapedServerDirectory}`)];

module.exports = config;
