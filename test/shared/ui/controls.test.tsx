import { act, screen, userEvent } from '@testing-library/react-native';
import { Button, ChipGroup, DateField, Stepper, SwitchRow, TextField } from '@/shared/ui';
import { renderPrimitive } from '../render-primitive';

const HORSES = ['Bramble', 'Otto'].map((name) => ({ value: name, label: name }));

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  renderPrimitive(<Button label="Save" isLoading onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a stepper clamps a step that would pass its maximum', async () => {
  const onChange = jest.fn();
  renderPrimitive(<Stepper label="Studs" value={7} minimum={0} maximum={8} step={2} onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Increase Studs' }));
  expect(onChange).toHaveBeenCalledWith(8);
});

test('pressing a switch row inverts its value', async () => {
  const onChange = jest.fn();
  renderPrimitive(<SwitchRow label="Pads" value onChange={onChange} />);
  await userEvent.press(screen.getByRole('switch', { name: 'Pads', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a chip group with an array value exposes checkboxes', () => {
  renderPrimitive(<ChipGroup label="Horses" options={HORSES} value={['Otto']} onSelect={jest.fn()} />);
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('Otto');
});

test('Show password unmasks the field', async () => {
  renderPrimitive(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a date field reports the date confirmed in the system picker', async () => {
  const onChange = jest.fn();
  const device = renderPrimitive(<DateField label="Date" value="2027-01-12" onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Date, Today, 12 January' }));
  act(() => device.pickers.getOpenPicker().onConfirm('2027-01-05'));
  expect(onChange).toHaveBeenCalledWith('2027-01-05');
});
