// Crashlytics has no web SDK, so the browser's console is the only record.
export function startCrashReports() {}

export const reportError = (error) => console.error(error);
