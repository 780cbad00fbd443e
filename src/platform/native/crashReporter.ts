import Bugsnag, {type Event} from '@bugsnag/react-native';
import type {CrashReporter} from '../CrashReporter';

// Bugsnag serialises a thrown value or a cause that is not an Error into these metadata sections.
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'error cause',
  'promise rejection tracking',
  'ErrorUtils globalHandler',
];

/** An error message can quote any user data, so a report keeps only the class and the stack trace. */
function removeUserData(event: Event): void {
  for (const error of event.errors) error.errorMessage = '';
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
}

/** With an empty `apiKey` the native client has not started, and `Bugsnag.start` would throw. */
export function createCrashReporter(apiKey: string): CrashReporter {
  if (apiKey === '') return {reportError: error => console.error(error)};

  Bugsnag.start({
    onError: removeUserData,
    // JavaScript breadcrumbs are request URLs, which hold coordinates, and console output.
    onBreadcrumb: () => false,
  });
  return {reportError: error => Bugsnag.notify(error as Error)};
}
