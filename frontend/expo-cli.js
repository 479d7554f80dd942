// Expo's command line, offline and without telemetry. Unlike `NAME=1 expo`, it runs on Windows.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
require('expo/bin/cli');
