import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is enabled, presses it, and flushes the updates of the promises that the press settles. */
export async function pressEnabled(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}
