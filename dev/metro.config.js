const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Expo takes the entry point from a project's package.json, so this directory is its own project.
// The app's source and packages are in the parent directory.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
