import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Joi from 'joi';
import { AccessibilityInfo, Platform } from 'react-native';
import { createRequiredTextSchema, FormTextField, useJoiForm } from '@/shared/forms';
import { Banner, Button, ErrorState, LiveText, Sheet, TextField, toaster } from '@/shared/ui';
import { ANNOUNCEMENT_DELAY_MS } from '@/shared/ui/announcements';
import { renderPrimitive } from '../render-primitive';

const announceOnIos = jest.fn();
const announceOnAndroid = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockImplementation(announceOnIos.mockClear());
  jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockImplementation(announceOnAndroid.mockClear());
});
afterEach(() => jest.useRealTimers());

/** Advances past the delay, and lists everything that VoiceOver has been given. */
function flushAnnouncements(): string[] {
  act(() => jest.advanceTimersByTime(ANNOUNCEMENT_DELAY_MS));
  return announceOnIos.mock.calls.map(([text]) => text);
}

const schema = Joi.object({
  name: createRequiredTextSchema('Enter a name.'),
  town: createRequiredTextSchema('Enter a town.'),
  postcode: createRequiredTextSchema('Enter a postcode.'),
});

function AddressForm() {
  const { control, handleSubmit } = useJoiForm(schema, { name: '', town: '', postcode: '' });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField control={control} name="town" label="Town" />
      <FormTextField control={control} name="postcode" label="Postcode" />
      <Button label="Save" onPress={handleSubmit(jest.fn())} />
    </>
  );
}

function submitForm(): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

test('a field error is queued for VoiceOver with its label', () => {
  renderPrimitive(<TextField label="Email" error="Check the address." />);
  flushAnnouncements();
  expect(announceOnIos.mock.calls).toEqual([['Email: Check the address.', { queue: true }]]);
});

test('on Android a field error is announced once, with no live region', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  renderPrimitive(<TextField label="Email" error="Check the address." />);
  flushAnnouncements();
  platform.restore();
  expect(announceOnAndroid.mock.calls).toEqual([['Email: Check the address.']]);
  expect(screen.getByRole('alert')).not.toHaveProp('accessibilityLiveRegion');
});

test('a submit that fails three fields announces the first error and counts the rest', async () => {
  renderPrimitive(<AddressForm />);
  await submitForm();
  expect(flushAnnouncements()).toEqual(['Name: Enter a name.\n2 more fields to check.']);
});

test('a second submit announces the errors that remain', async () => {
  renderPrimitive(<AddressForm />);
  await submitForm();
  flushAnnouncements();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Jo Shaw'));
  await submitForm();
  expect(flushAnnouncements().slice(1)).toEqual(['Town: Enter a town.\n1 more field to check.']);
});

test('a toast is announced with its action', () => {
  renderPrimitive(<></>);
  act(() => toaster.showUndoable('Visit deleted', jest.fn()));
  expect(flushAnnouncements()).toEqual(['Visit deleted\nUndo is available.']);
});

test('a toast is not announced again when a sheet opens over it', () => {
  renderPrimitive(<Sheet title="Work" isOpen={false} onClose={jest.fn()} />);
  act(() => toaster.show({ message: 'Saved' }));
  flushAnnouncements();
  screen.rerender(<Sheet title="Work" isOpen onClose={jest.fn()} />);
  flushAnnouncements();
  expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
  expect(flushAnnouncements()).toEqual(['Saved']);
});

test('a banner is announced unless it is silent', () => {
  renderPrimitive(
    <>
      <Banner message="View only." isSilent />
      <Banner message="Needs connection." />
    </>,
  );
  expect(flushAnnouncements()).toEqual(['Needs connection.']);
});

test('an error state is announced', () => {
  renderPrimitive(<ErrorState onRetry={jest.fn()} />);
  expect(flushAnnouncements()).toEqual(["That didn't load. Nothing has been lost. Try again."]);
});

test('a covered screen announces nothing', () => {
  renderPrimitive(
    <NavigationContext value={{ isFocused: () => false } as never}>
      <Banner message="Needs connection." />
    </NavigationContext>,
  );
  expect(flushAnnouncements()).toEqual([]);
});

test('live text does not announce its initial content', () => {
  renderPrimitive(<LiveText>1 of 8</LiveText>);
  expect(flushAnnouncements()).toEqual([]);
});

test('live text announces only the last of several quick changes', () => {
  renderPrimitive(<LiveText>1 of 8</LiveText>);
  screen.rerender(<LiveText>2 of 8</LiveText>);
  screen.rerender(<LiveText>1 of 8</LiveText>);
  expect(flushAnnouncements()).toEqual(['1 of 8']);
});
