import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../device';

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: error => console.error(error) };
  }
  // Breadcrumbs would hold request URLs with coordinates, and labels with message text.
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return { reportError: error => Sentry.captureException(error) };
}
