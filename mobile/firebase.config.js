// Crash reports are built in only when both of Firebase's files are here.
const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };

module.exports = {
  FIREBASE_FILES,
  FIREBASE_PACKAGES: ['@react-native-firebase/app', '@react-native-firebase/crashlytics'],
  hasFirebase: Object.values(FIREBASE_FILES).every((file) =>
    existsSync(path.join(__dirname, file)),
  ),
};
