import { init, setUser } from '@sentry/react-native';
import { renderScreen } from '@test/render-screen';
import { signInTestUser } from '@test/test-session';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useSessionStore } from '@/features/account/session-store';

import { CrashBoundary } from './crash-boundary';
import { startCrashReports } from './start-crash-reports';

jest.mock('@sentry/react-native', () => ({
  ...jest.requireActual('@sentry/react-native'),
  init: jest.fn(),
  setUser: jest.fn(),
}));

const DSN = 'https://key@sentry.example.test/1';

describe('startCrashReports', () => {
  it('does not start Sentry without a DSN', () => {
    startCrashReports(undefined);

    expect(init).not.toHaveBeenCalled();
  });

  it('collects no personal data or breadcrumbs', () => {
    startCrashReports(DSN);

    expect(init).toHaveBeenCalledWith({ dsn: DSN, sendDefaultPii: false, maxBreadcrumbs: 0 });
  });

  it('tags reports with the user id only, until sign-out', async () => {
    startCrashReports(DSN);

    await signInTestUser({ id: 'user-1' });
    expect(setUser).toHaveBeenLastCalledWith({ id: 'user-1' });

    useSessionStore.setState({ user: null, token: null });
    expect(setUser).toHaveBeenLastCalledWith(null);
  });
});

describe('CrashBoundary', () => {
  function renderCrashedScreen() {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const fixture = { shouldThrow: true, onBack: jest.fn() };
    function FailingScreen() {
      if (fixture.shouldThrow) throw new Error('Rendering failed');
      return <Text>Recovered</Text>;
    }
    renderScreen(
      <CrashBoundary onBack={fixture.onBack}>
        <FailingScreen />
      </CrashBoundary>,
    );
    return fixture;
  }

  afterEach(() => jest.restoreAllMocks());

  it('renders the screen again on Retry', () => {
    renderCrashedScreen().shouldThrow = false;

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });

  it('offers a way back from a screen that keeps failing', () => {
    const { onBack } = renderCrashedScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Leave this screen' }));

    expect(onBack).toHaveBeenCalledTimes(1);
  });
});
