const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The training data of the model is large, and is not part of the app.
const trainingDirectory = path.join(__dirname, 'model', 'node_modules', path.sep);
const trainingPattern = new RegExp(`^${trainingDirectory.replace(/\W/g, '\\$&')}`);
config.resolver.blockList = [...config.resolver.blockList, trainingPattern];

module.exports = config;
