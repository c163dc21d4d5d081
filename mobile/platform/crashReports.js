import Constants from 'expo-constants';

// Required lazily: a build without Firebase's config files, and Expo Go, lack the native module.
function withCrashlytics(work) {
  if (!Constants.expoConfig?.extra?.hasCrashlytics) return;
  try {
    const sdk = require('@react-native-firebase/crashlytics');
    work(sdk, sdk.getCrashlytics());
  } catch {
    // A report that cannot be made is dropped.
  }
}

/** Keeps where the error happened and drops its message, which may quote what a user typed. */
function withoutPersonalData(error) {
  const name = error instanceof Error ? error.name : 'Error';
  const frames = String(error?.stack ?? '').replace(String(error?.message), '');
  return Object.assign(new Error(name), { name, stack: frames });
}

export function startCrashReports() {
  // Creating the instance installs Crashlytics' handler of fatal errors; ours goes in front.
  withCrashlytics(() => {
    const { ErrorUtils } = globalThis;
    const report = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => report(withoutPersonalData(error), isFatal));
  });
}

export function reportError(error) {
  withCrashlytics((sdk, crashlytics) => sdk.recordError(crashlytics, withoutPersonalData(error)));
}
