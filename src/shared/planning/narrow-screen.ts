import { useWindowDimensions } from 'react-native';

const MIN_WIDE_SCREEN_WIDTH = 385;

/** Reports whether a row's side-by-side parts need to be tighter: on a small phone, or with enlarged text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_SCREEN_WIDTH;
}
