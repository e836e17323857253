/** The prefix of the screens' addresses. Only an export has `EXPO_BASE_URL`. */
export const BASE_PATH = process.env.EXPO_BASE_URL ? '/dev/app' : '';

/**
 * The dev server serves an export from its own origin. An export must not read
 * `EXPO_PUBLIC_API_URL`, because Metro's cache can hold an earlier value.
 */
export const API_URL = BASE_PATH ? window.location.origin : (process.env.EXPO_PUBLIC_API_URL ?? '');
