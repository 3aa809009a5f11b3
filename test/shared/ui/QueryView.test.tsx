import { screen, userEvent } from '@testing-library/react-native';
import { QueryView, Text } from '@/shared/ui';
import { renderPrimitive } from '../render-primitive';

function renderQuery(data: string | null | undefined, isError = false) {
  const refetch = jest.fn();
  renderPrimitive(
    <QueryView query={{ data, isError, refetch }} recordName="horse">
      {(name) => <Text>{name}</Text>}
    </QueryView>,
  );
  return refetch;
}

test('a pending query shows a skeleton', () => {
  renderQuery(undefined);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry refetches a failed query', async () => {
  const refetch = renderQuery(undefined, true);
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('null data shows the deleted state', () => {
  renderQuery(null);
  expect(screen.getByText('This horse has been deleted')).toBeOnTheScreen();
});

test('a failed refetch keeps the last data', () => {
  renderQuery('Otto', true);
  expect(screen.getByText('Otto')).toBeOnTheScreen();
});
