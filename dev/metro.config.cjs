const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const rootConfig = require('../metro.config.cjs');

// The transformer's settings are part of Metro's cache key. With the console's, an export of the
// dev entry reuses the modules that the console's export has transformed.
const consoleConfig = getDefaultConfig(path.join(__dirname, '../web'));

module.exports = { transformer: { ...consoleConfig.transformer, ...rootConfig.transformer } };
