import { render, screen } from '@testing-library/react-native';
import { ListCell } from '@/shared/ui/ListCell';

const event = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 80 } } };

test('a late layout event goes to the handler of the current index', () => {
  const [staleHandler, currentHandler] = [jest.fn(), jest.fn()];
  render(<ListCell index={1} onLayout={staleHandler} />);
  const dispatchLayout = screen.root.props.onLayout;
  screen.rerender(<ListCell index={0} onLayout={currentHandler} />);

  dispatchLayout(event);

  expect(staleHandler).not.toHaveBeenCalled();
  expect(currentHandler).toHaveBeenCalledWith(event);
});

test('a layout event after unmounting is dropped', () => {
  const handler = jest.fn();
  render(<ListCell index={1} onLayout={handler} />);
  const dispatchLayout = screen.root.props.onLayout;
  screen.unmount();

  dispatchLayout(event);

  expect(handler).not.toHaveBeenCalled();
});
