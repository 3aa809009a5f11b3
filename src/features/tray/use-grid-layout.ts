import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '@/shared/theme';

export const TILE_GAP = spacing.xs;

/** A smaller tile has no room for its badges. */
const MIN_TILE_SIZE = 104;

export function useGridLayout(): { columnCount: number; tileSize: number } {
  const rowWidth = useWindowDimensions().width - 2 * sizes.screenMargin + TILE_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (MIN_TILE_SIZE + TILE_GAP)));
  return { columnCount, tileSize: rowWidth / columnCount - TILE_GAP };
}
