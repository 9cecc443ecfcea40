const { getDefaultConfig } = require('expo/metro-config')

// Without this file Metro uses the phone app's configuration in the parent directory, and its project root.
module.exports = getDefaultConfig(__dirname)
