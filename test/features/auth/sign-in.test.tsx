import { render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { createFakeDevice } from '../../fakes/device';
import { createFakeNetwork } from '../../fakes/network';
import { fillField, pressButton } from '../../support/controls';

/** Renders Sign-in against a server that accepts code requests and answers everything else with one error. */
async function renderWithServerError(status: number, code: string) {
  const network = createFakeNetwork(async ({ url }) =>
    url.endsWith('/auth/code/request')
      ? new Response(null, { status: 204 })
      : Response.json({ code, message: '' }, { status }),
  );
  render(<App device={createFakeDevice({ network })} />);
  await screen.findByText('Pritchel', {}, { timeout: 10_000 });
  await fillField('Email', 'sam@example.com');
}

test('a rate-limited sign-in says to wait', async () => {
  await renderWithServerError(429, 'rate_limited');
  await fillField('Password', 'anvil-and-rasp');

  await pressButton('Sign in');

  expect(await screen.findByText('Too many tries. Wait a while, then try again.')).toBeOnTheScreen();
});

test('a wrong code shows an inline error', async () => {
  await renderWithServerError(401, 'invalid_code');
  await pressButton('Email me a code');
  await fillField('6-digit code', '123 456');

  await pressButton('Sign in with code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong or has expired/);
});

test('creating an account with a taken email points to sign-in', async () => {
  await renderWithServerError(409, 'email_taken');
  await pressButton('Create an account');
  await fillField('Your name', 'Sam Smith');
  await fillField('Password', 'anvil-and-rasp');

  await pressButton('Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent('That email already has an account. Go back to sign in.');
});
