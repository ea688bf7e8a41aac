import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

export interface CrashReporter {
  record(error: unknown): void;
}

const hideAddresses = (text: string): string =>
  text.replace(/[\w.+-]+@[\w-]+\.[\w.-]+/g, '[e-mail]');

function withoutAddresses(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error(String(error));
  return Object.assign(new Error(hideAddresses(message)), { name, stack: hideAddresses(stack) });
}

/** No user id or address is ever attached. A build without Firebase files only logs. */
export function createPhoneCrashReporter(): CrashReporter {
  if (getApps().length === 0) return { record: (error) => console.error(error) };
  // Creating the instance also installs its handler for uncaught errors.
  const crashlytics = getCrashlytics();
  return { record: (error) => recordError(crashlytics, withoutAddresses(error)) };
}
