const { execFileSync } = require('node:child_process');
const { APP_SCHEME, PRODUCT_NAME } = require('@naboplass/domain/product');
const { version } = require('../package.json');
const { FIREBASE_FILES, FIREBASE_PACKAGES, hasFirebase } = require('./firebase.config');
const permissions = require('./locales/native/en.json').ios;
const { colors } = require('./theme');

const { APP_ID = 'no.naboplass.app', GOOGLE_MAPS_IOS_KEY, GOOGLE_MAPS_ANDROID_KEY } = process.env;

const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) {
  throw new Error('BUILD_NUMBER must be a whole number from 1 to 999999999.');
}

function commit() {
  try {
    const options = { cwd: __dirname, encoding: 'utf8', stdio: 'pipe' };
    return execFileSync('git', ['describe', '--always', '--dirty'], options).trim();
  } catch {
    return null;
  }
}

module.exports = {
  name: PRODUCT_NAME,
  slug: APP_SCHEME,
  scheme: APP_SCHEME,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { nb: './locales/native/nb.json', en: './locales/native/en.json' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.brand },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/logo.png', themeColor: colors.brand },
  plugins: [
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(hasFirebase && { useFrameworks: 'dynamic' }) } },
    ],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 120, backgroundColor: colors.panel },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['nb', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissions.NSPhotoLibraryUsageDescription,
        cameraPermission: permissions.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    ['@stripe/stripe-react-native', { enableGooglePay: false }],
    '@react-native-community/datetimepicker',
    'expo-web-browser',
    ...(hasFirebase ? FIREBASE_PACKAGES : []),
  ],
  extra: {
    build: { commit: commit(), time: new Date().toISOString() },
    hasCrashlytics: hasFirebase,
    hasGoogleMaps: { ios: Boolean(GOOGLE_MAPS_IOS_KEY), android: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
  },
};
