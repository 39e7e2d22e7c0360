import { init as initializeSentry } from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

afterEach(() => jest.clearAllMocks());

it('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);

  expect(initializeSentry).not.toHaveBeenCalled();
});

it('starts Sentry without personal data and breadcrumbs', () => {
  createCrashReporter('https://key@sentry.test/1');

  expect(initializeSentry).toHaveBeenCalledWith({
    dsn: 'https://key@sentry.test/1',
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  });
});
