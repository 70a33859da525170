// Runs the Expo CLI with no calls to Expo's servers, from any shell.
process.env.EXPO_OFFLINE = "1"
process.env.EXPO_NO_TELEMETRY = "1"

require("expo/bin/cli")
