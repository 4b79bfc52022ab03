const config = require('../app.config');

// Expo Go and the browser use none of the native build's settings or assets.
const { ios, android, plugins, icon, ...sharedConfig } = config;

module.exports = { ...sharedConfig, platforms: [...config.platforms, 'web'] };
