import type { ReactElement } from 'react';
import { GridSkeleton } from '@/shared/ui';

const CHOOSER_ROW = { height: 48, columnCount: 5 };
const PAIR_ROWS = [
  { height: 48 },
  { height: 220, columnCount: 2 },
  { height: 18, columnCount: 2 },
  { height: 18, width: 120 },
  { height: 80, columnCount: 4 },
];

export function ComparisonSkeleton({ hasChooser = false }: { hasChooser?: boolean }): ReactElement {
  return <GridSkeleton rows={hasChooser ? [CHOOSER_ROW, ...PAIR_ROWS] : PAIR_ROWS} />;
}
