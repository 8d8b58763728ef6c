const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The training data of the model is large, and is not part of the app.
config.resolver.blockList = [...config.resolver.blockList, /\/model\/node_modules\//];

module.exports = config;
