import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_PASSWORD, FAKE_RESET_CODE } from '../../../dev/fakeServer/fixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });
const buildFieldErrorReply = (name: string, message: string) => ({
  status: 400,
  body: { code: 'validation_error', message, fieldErrors: { [name]: [message] } },
});

async function submitCredentials(email: string, password: string, buttonName: string) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton(buttonName);
}

describe('sign-in', () => {
  test('an entitled member reaches Home with an email typed with spaces', async () => {
    await renderApp({ isSignedIn: false, path: 'sign-in' });

    await submitCredentials(' Ana@Example.com ', FAKE_PASSWORD, 'Sign in');

    expect(await findHomeTab()).toBeSelected();
  });

  test('a lapsed member reaches the Paywall', async () => {
    await renderApp({ isSignedIn: false, path: 'sign-in', entitlement: { status: 'expired' } });

    await submitCredentials('ana@example.com', FAKE_PASSWORD, 'Sign in');

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  test('a password is not trimmed, and a wrong one is reported inline', async () => {
    await renderApp({ isSignedIn: false, path: 'sign-in' });

    await submitCredentials('ana@example.com', ` ${FAKE_PASSWORD}`, 'Sign in');

    expect(await screen.findByText('That email and password do not match.')).toBeOnTheScreen();
  });

  test('an unreachable server shows a retry message and keeps the email', async () => {
    const { server } = await renderApp({ isSignedIn: false, path: 'sign-in' });
    server.addRoute('POST /auth/signin', () => 'unreachable');

    await submitCredentials('ana@example.com', FAKE_PASSWORD, 'Sign in');

    await screen.findByText(/Check your connection and try again/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
  });
});

describe('sign-up', () => {
  async function openDetailsStep() {
    const phone = await renderApp({
      isSignedIn: false,
      path: 'sign-up',
      entitlement: { status: 'none' },
    });
    await submitCredentials('ana@example.com', 'a long password', 'Continue');
    fireEvent.press(await screen.findByRole('radio', { name: /I want to get moving/ }));
    return phone;
  }

  async function submitWithConsent() {
    fireEvent.press(screen.getByRole('checkbox', { name: /Fernwell may store/ }));
    await pressButton('Continue');
  }

  test('a short password is refused on its field', async () => {
    await renderApp({ isSignedIn: false, path: 'sign-up' });

    await submitCredentials('ana@example.com', 'short', 'Continue');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('no account is made without consent', async () => {
    const { server } = await openDetailsStep();

    await pressButton('Continue');

    await screen.findByText(/We need your permission/);
    expect(server.requests.map(({ path }) => path)).not.toContain('/auth/signup');
  });

  test('a new account opens the Paywall', async () => {
    await openDetailsStep();

    await submitWithConsent();

    expect(await screen.findByRole('button', { name: 'Start my free trial' })).toBeOnTheScreen();
  });

  test('a taken email returns to its field with the reason', async () => {
    const { server } = await openDetailsStep();
    server.addRoute('POST /auth/signup', () => buildFieldErrorReply('email', 'Already in use.'));

    await submitWithConsent();

    await screen.findByText('Already in use.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
  });

  test('Back returns to the first step with its values', async () => {
    await openDetailsStep();

    await pressButton('Back');

    expect(await screen.findByLabelText('Password')).toHaveDisplayValue('a long password');
  });
});

describe('password reset', () => {
  async function resetPassword(code: string) {
    await fillField('Email', 'ana@example.com');
    await pressButton('Send my code');
    await fillField('Code', code);
    await pressButton('Continue');
    await fillField('New password', 'a new password');
    await pressButton('Save and sign in');
  }

  test('a code pasted with spaces signs the member in', async () => {
    await renderApp({ isSignedIn: false, path: 'password-reset' });

    await resetPassword(` ${FAKE_RESET_CODE.slice(0, 3)} ${FAKE_RESET_CODE.slice(3)}`);

    expect(await findHomeTab()).toBeSelected();
  });

  test('a wrong code returns to the code step', async () => {
    const { server } = await renderApp({ isSignedIn: false, path: 'password-reset' });
    server.addRoute('POST /auth/password-reset/confirm', () =>
      buildFieldErrorReply('code', 'Wrong code.'),
    );

    await resetPassword('000000');

    expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
  });
});
