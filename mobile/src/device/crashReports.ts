type ErrorReporter = (error: Error) => void;

async function startCrashlytics(): Promise<ErrorReporter> {
  // A static import would throw in builds without Firebase, where the native module is not linked.
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  // This also installs the handler for uncaught errors. It sees no unhandled rejection on Hermes.
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, error);
}

/** Reports an error's message and stack. It sets no user id, attribute or log line. */
export function createCrashReporter(): ErrorReporter {
  const reporterPromise = startCrashlytics();
  return (error) => void reporterPromise.then((reportError) => reportError(error));
}
