import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from './render-app';

export async function pressControl(role: 'button' | 'radio' | 'switch' | 'checkbox', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

/** Renders the app and opens Horse detail for the default client's horse, Bramble. */
export async function renderHorseDetail(options: Parameters<typeof renderApp>[0]) {
  const device = await renderApp(options);
  await pressButton(/^Clients/);
  await pressButton(/Hannah Price/);
  await screen.findByText('Horses');
  await userEvent.press(await screen.findByText('Bramble'));
  await screen.findByText('Visit history');
  return device;
}
