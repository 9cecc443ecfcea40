const { getSentryExpoConfig } = require('@sentry/react-native/metro')

// Expo's default configuration, with debug ids for crash reports and without Sentry's browser widgets.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false, includeWebFeedback: false })
