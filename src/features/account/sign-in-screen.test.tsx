import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { createTestUser } from '@test/test-session';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updateSettings } from '@/features/settings/settings-store';

import { useSessionStore } from './session-store';
import { promptSignIn } from './sign-in-prompt';
import { SignInScreen } from './sign-in-screen';

const SESSION = { user: createTestUser(), token: 'token' };

function mockCodeRequest() {
  return mockApiRoute('POST /auth/code/request', () => ({
    resendAfterSeconds: 60,
    expiresAfterSeconds: 600,
  }));
}

function submitEmail(email = 'mei@example.test') {
  renderScreen(<SignInScreen />);
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(code = '123456') {
  mockCodeRequest();
  submitEmail();
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

afterEach(() => jest.restoreAllMocks());

describe('the email step', () => {
  it('explains a malformed address without calling the server', async () => {
    const route = mockCodeRequest();

    submitEmail('mei@');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(route).not.toHaveBeenCalled();
  });

  it('asks for the email in the interface language', async () => {
    const route = mockCodeRequest();
    updateSettings({ uiLanguage: 'es' });
    renderScreen(<SignInScreen />);

    fireEvent.changeText(screen.getByLabelText('Correo electrónico'), ' Mei@Example.test ');
    fireEvent.press(screen.getByRole('button', { name: 'Enviar código' }));

    await screen.findByText('Revisa tu correo');
    expect(route.mock.calls[0][0].body).toEqual({ email: 'mei@example.test', language: 'es' });
  });

  it('says that it needs a connection when the server is unreachable', async () => {
    submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent('Needs a connection');
  });

  it('explains that the email could not be sent when SMTP is down', async () => {
    mockApiRoute('POST /auth/code/request', () => createErrorResponse(503, 'mail_unavailable'));

    submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(/We couldn’t send the email/);
  });

  it('says how long a rate limit lasts, and accepts an earlier code', async () => {
    mockApiRoute('POST /auth/code/request', () =>
      createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 1500 }),
    );
    submitEmail();
    expect(await screen.findByRole('alert')).toHaveTextContent(/25 minutes/);

    fireEvent.press(screen.getByRole('button', { name: 'I already have a code' }));

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });

  it('prefills the address of an expired session', () => {
    void promptSignIn('mei@example.test');

    renderScreen(<SignInScreen />);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mei@example.test');
  });
});

describe('the code step', () => {
  it.each(['123456', '123 456', '１２３４５６', '123456 is your Tonelark code'])(
    'signs in when %j is pasted',
    async (text) => {
      const route = mockApiRoute('POST /auth/code/verify', () => SESSION);

      await enterCode(text);

      await waitFor(() => expect(router.back).toHaveBeenCalledTimes(1));
      expect(route.mock.calls[0][0].body).toMatchObject({ code: '123456' });
      expect(useSessionStore.getState()).toEqual(SESSION);
    },
  );

  it.each([
    { code: 'code_invalid', details: { remainingAttemptCount: 4 }, message: /4 tries left/ },
    { code: 'code_expired', details: undefined, message: /expired/ },
    { code: 'code_attempts_exceeded', details: undefined, message: /Too many wrong codes/ },
  ])('explains $code and clears the input', async ({ code, details, message }) => {
    mockApiRoute('POST /auth/code/verify', () => createErrorResponse(400, code, details));

    await enterCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('keeps the code after a connection failure, for another try', async () => {
    await enterCode();
    await screen.findByText('Needs a connection');
    mockApiRoute('POST /auth/code/verify', () => SESSION);

    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    await waitFor(() => expect(router.back).toHaveBeenCalled());
  });

  it('offers a new code once the countdown ends by the clock', async () => {
    await enterCode('');
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    const laterTime = Date.now() + 60_000;
    act(() => void jest.spyOn(Date, 'now').mockReturnValue(laterTime));
    fireEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText('New code available in 1:00')).toBeOnTheScreen();
  });
});
