const { getDefaultConfig } = require("expo/metro-config");

// Without this file, Metro finds the parent directory's and uses the production project's root.
module.exports = getDefaultConfig(__dirname);
