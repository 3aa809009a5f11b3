import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

type ControlRole = 'button' | 'radio' | 'switch' | 'checkbox';

export async function pressControl(role: ControlRole, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Waits until the control is enabled, presses it, and flushes the updates of the promises that the press settles. */
export async function pressEnabled(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}
