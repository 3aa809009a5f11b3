import { act, screen, userEvent } from '@testing-library/react-native';
import { createRef } from 'react';
import type { TextInput } from 'react-native';
import { openSubscribePrompt } from '@/shared/navigation/subscribe-prompt';
import { ConfirmSheet, SelectField, Sheet, TextField, toaster } from '@/shared/ui';
import { renderPrimitive } from '../render-primitive';

const CLIENTS = [
  { value: 'zoe', label: 'Zoë Hart', description: 'Upton' },
  { value: 'ada', label: 'Ada Okoro', description: 'Ledbury' },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

function createSheetPair(openTitle: string | null, onDismissed?: () => void) {
  return (
    <>
      {['First', 'Second'].map((title) => (
        <Sheet key={title} isOpen={title === openTitle} title={title} onClose={jest.fn()} onDismissed={onDismissed} />
      ))}
    </>
  );
}

test('a sheet waits for another to finish closing before it opens', async () => {
  renderPrimitive(createSheetPair('First'));
  await screen.findByText('First');
  screen.rerender(createSheetPair('Second'));
  advanceTime(200);
  expect(screen.queryByText('Second')).toBeNull();
  advanceTime(100);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('onDismissed runs after the sheet has unmounted its content', async () => {
  const onDismissed = jest.fn();
  renderPrimitive(createSheetPair('First', onDismissed));
  await screen.findByText('First');
  screen.rerender(createSheetPair(null, onDismissed));
  advanceTime(150);
  expect(onDismissed).not.toHaveBeenCalled();
  advanceTime(80);
  expect(onDismissed).toHaveBeenCalledTimes(1);
});

test('the subscribe prompt closes an open sheet, since iOS cannot present it beside one', async () => {
  const onClose = jest.fn();
  renderPrimitive(<Sheet isOpen title="Your name" onClose={onClose} />);
  await screen.findByText('Your name');
  openSubscribePrompt();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an autoFocus field takes the focus only after its sheet has opened', () => {
  const inputRef = createRef<TextInput>();
  renderPrimitive(
    <Sheet isOpen title="Your name" onClose={jest.fn()}>
      <TextField ref={inputRef} label="Name" autoFocus />
    </Sheet>,
  );
  act(() => jest.runOnlyPendingTimers());
  expect(inputRef.current!.focus).not.toHaveBeenCalled();
  advanceTime(220);
  expect(inputRef.current!.focus).toHaveBeenCalledTimes(1);
});

test('a toast shows once while a sheet is open', async () => {
  renderPrimitive(createSheetPair('First'));
  await screen.findByText('First');
  act(() => toaster.show({ message: 'Not saved' }));
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
});

test('typed confirmation enables the button only for the expected text', async () => {
  renderPrimitive(
    <ConfirmSheet
      isOpen
      title="Delete?"
      message=""
      confirmLabel="Delete"
      confirmationText="Zoë O’Hart"
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />,
  );
  const field = await screen.findByLabelText('Type Zoë O’Hart to confirm');
  await userEvent.paste(field, 'Zoe');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  await userEvent.paste(field, "zoe o'hart ");
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('a searchable select filters its options and reports the choice', async () => {
  const onChange = jest.fn();
  renderPrimitive(
    <SelectField label="Owner" options={CLIENTS} value="ada" searchPlaceholder="Name" onChange={onChange} />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Owner, Ada Okoro' }));
  await userEvent.paste(await screen.findByLabelText('Search'), 'zoe');
  await userEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith('zoe');
});
