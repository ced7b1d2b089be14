import { screen, userEvent } from '@testing-library/react-native';

import { expireSession } from '../../store/sessionSlice';
import { buildPasskeyChallenge } from '../../testing/factories/auth';
import { buildAccount } from '../../testing/factories/user';
import { fillField, pressButton } from '../../testing/interactions';
import {
  createErrorResponse,
  mockError,
  mockPending,
  mockRoute,
  mockSuccess,
} from '../../testing/mockApi';
import { createMockServices } from '../../testing/mockServices';
import { renderApp, renderScreen } from '../../testing/renderScreen';
import { MOCK_CREDENTIAL } from '../../testing/services/passkeys';

const EMAIL = 'ana@example.com';
const GRANT = { token: 'new-token', account: buildAccount({ isOnboarded: false }) };

function mockRateLimit(path: string, delaySeconds: number) {
  return mockRoute('post', path, () => {
    const response = createErrorResponse(429, 'rate_limited');
    response.headers.set('Retry-After', String(delaySeconds));
    return response;
  });
}

describe('sign-in', () => {
  async function submitEmail(email: string) {
    fillField('E-mail', email);
    await pressButton('Send me a code');
  }

  it('requests a code for the normalized address', async () => {
    const requests = mockSuccess('post', '/auth/code');
    await renderApp({ account: null });

    await submitEmail(' Ana@Example.com ');

    expect(await screen.findByText('Check your e-mail')).toBeVisible();
    expect(requests[0]?.body).toEqual({ email: EMAIL });
  });

  it('refuses a malformed address', async () => {
    await renderApp({ account: null });

    await submitEmail('ana@example');

    expect(await screen.findByText('Enter an address like you@example.com.')).toBeVisible();
  });

  it.each([
    [20, '1 minute'],
    [541, '10 minutes'],
    [80_000, '23 hours'],
  ])('states a Retry-After of %i seconds as %s', async (delaySeconds, expectedDelay) => {
    mockRateLimit('/auth/code', delaySeconds);
    await renderApp({ account: null });

    await submitEmail(EMAIL);

    expect(
      await screen.findByText(`Too many attempts. Try again in ${expectedDelay}.`),
    ).toBeVisible();
  });

  it('reports an unavailable mail server', async () => {
    mockError('post', '/auth/code', 503, 'mail_unavailable');
    await renderApp({ account: null });

    await submitEmail(EMAIL);

    expect(await screen.findByText(/We couldn't send the e-mail/)).toBeOnTheScreen();
  });

  it('explains an expired session and fills in its address', async () => {
    await renderApp({ prepareStore: (store) => store.dispatch(expireSession()) });

    expect(screen.getByText('Your session has ended')).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  it.each(['Community guidelines', 'Privacy'])('opens %s while signed out', async (name) => {
    await renderApp({ account: null });

    await userEvent.press(screen.getByRole('link', { name }));

    expect(await screen.findByRole('heading', { name })).toBeVisible();
  });
});

describe('passkey sign-in', () => {
  const challenge = buildPasskeyChallenge();
  beforeEach(() => {
    mockSuccess('post', '/auth/passkey/sign-in/options', challenge);
  });

  it('exchanges the credential for a session', async () => {
    const requests = mockSuccess('post', '/auth/passkey/sign-in', GRANT);
    await renderApp({ account: null });

    await pressButton('Use a passkey');

    expect(await screen.findByText('Introduce yourself')).toBeVisible();
    expect(requests[0]?.body).toMatchObject({
      challengeId: challenge.challengeId,
      credential: MOCK_CREDENTIAL,
    });
  });

  it('shows no error after a cancellation', async () => {
    const { services } = await renderApp({ account: null });
    services.passkeys.getCredential.mockResolvedValue(null);

    await pressButton('Use a passkey');

    await screen.findByRole('button', { name: 'Use a passkey', busy: false });
    expect(services.passkeys.getCredential).toHaveBeenCalledWith(challenge.options);
    expect(screen.queryByText(/couldn't|didn't work|went wrong/)).toBeNull();
  });

  it('suggests a code if the authenticator fails', async () => {
    const { services } = await renderApp({ account: null });
    services.passkeys.getCredential.mockRejectedValue(new Error('NoCredentials'));

    await pressButton('Use a passkey');

    expect(await screen.findByText(/Sign in with a code instead/)).toBeOnTheScreen();
  });

  it('is hidden where passkeys are unsupported', async () => {
    const services = createMockServices();
    services.passkeys.isSupported.mockReturnValue(false);

    await renderApp({ account: null, services });

    expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull();
  });
});

describe('code entry', () => {
  const renderCodeScreen = () => renderScreen(['Code', { email: EMAIL }], { account: null });
  const enterCode = (text: string) => fillField('Six-digit code', text);

  let clock: jest.SpiedFunction<typeof Date.now> | undefined;
  function advanceClock(seconds: number) {
    const getRealTime = Date.now;
    clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + seconds * 1000);
  }
  afterEach(() => clock?.mockRestore());

  it('submits a pasted code without its spaces', async () => {
    const requests = mockSuccess('post', '/auth/verify', GRANT);
    await renderCodeScreen();

    enterCode(' 123 456 ');

    await screen.findByText('Introduce yourself');
    expect(requests[0]?.body).toMatchObject({ email: EMAIL, code: '123456' });
  });

  it('stores the session token', async () => {
    mockSuccess('post', '/auth/verify', GRANT);
    const { services } = await renderCodeScreen();

    enterCode('123456');

    await screen.findByText('Introduce yourself');
    expect(await services.tokenStore.readToken()).toBe(GRANT.token);
  });

  it('refuses an incomplete code', async () => {
    await renderCodeScreen();
    enterCode('123');

    await pressButton('Continue');

    expect(await screen.findByText('Enter all six digits.')).toBeVisible();
  });

  it('shows progress while the code is verified', async () => {
    mockPending('post', '/auth/verify');
    await renderCodeScreen();

    enterCode('123456');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeBusy();
  });

  it('starts a new code when the user types after a wrong one', async () => {
    mockError('post', '/auth/verify', 401, 'invalid_code');
    await renderCodeScreen();
    enterCode('123456');
    await screen.findByText('That code is wrong or has expired.');

    enterCode('1234569');

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('9');
  });

  it('disables submission until a rate limit has passed', async () => {
    mockRateLimit('/auth/verify', 120);
    await renderCodeScreen();
    enterCode('123456');
    await screen.findByText('Too many attempts. Try again in 2 minutes.');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

    advanceClock(121);

    expect(await screen.findByRole('button', { name: 'Continue', disabled: false })).toBeVisible();
  });

  it('offers no new code during the countdown', async () => {
    await renderCodeScreen();

    expect(screen.getByText(/Send a new code in 0:\d\d/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  it('sends a new code after the countdown', async () => {
    const requests = mockSuccess('post', '/auth/code');
    await renderCodeScreen();
    advanceClock(31);

    await pressButton('Send a new code');

    await screen.findByText(/Send a new code in/);
    expect(requests[0]?.body).toEqual({ email: EMAIL });
  });

  it("counts down the server's delay after a refused resend", async () => {
    mockRateLimit('/auth/code', 1259);
    await renderCodeScreen();
    advanceClock(31);

    await pressButton('Send a new code');

    expect(await screen.findByText(/Send a new code in 20:/)).toBeVisible();
  });
});
