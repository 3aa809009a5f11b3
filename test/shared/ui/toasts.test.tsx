import { act, screen, userEvent } from '@testing-library/react-native';
import { toaster } from '@/shared/ui';
import { renderPrimitive } from '../render-primitive';

beforeEach(() => {
  jest.useFakeTimers();
  renderPrimitive(<></>);
});
afterEach(() => jest.useRealTimers());

test('a toast is dismissed after four seconds', () => {
  act(() => toaster.show({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(3999));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a new toast restarts the timeout', () => {
  act(() => toaster.show({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(3000));
  act(() => toaster.show({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('pressing the action runs it and dismisses the toast', async () => {
  const onPress = jest.fn();
  act(() => toaster.show({ message: 'Deleted', action: { label: 'Undo', onPress } }));
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});
