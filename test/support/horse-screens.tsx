import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from './controls';
import { renderApp } from './render-app';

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
