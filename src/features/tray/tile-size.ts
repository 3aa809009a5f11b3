import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '@/shared/theme';

export const COLUMN_COUNT = 3;
export const TILE_GAP = spacing.xs;

export function useTileSize(): number {
  const rowWidth = useWindowDimensions().width - 2 * sizes.screenMargin;
  return (rowWidth - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT;
}
