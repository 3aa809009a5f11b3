import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { HourRange } from '@/domain/appointments/calendar-layout';
import { useFormatter } from '@/shared/format';
import type { GridMetrics } from './grid-geometry';

/** Limits text that shares the screen's width between seven days. */
export const MAX_COLUMN_FONT_SCALE = 1.3;

const VIEW_METRICS = {
  day: { dayCount: 1, hourHeight: 88, maxFontScale: 2 },
  week: { dayCount: 7, hourHeight: 64, maxFontScale: MAX_COLUMN_FONT_SCALE },
};
const GUTTER_WIDTHS = { is24Hour: 28, is12Hour: 46 };

export type TimelineViewName = keyof typeof VIEW_METRICS;

export function useScreenWidth(): number {
  const insets = useSafeAreaInsets();
  return useWindowDimensions().width - insets.left - insets.right;
}

export function useGridMetrics(view: TimelineViewName, { startHour, endHour }: HourRange): GridMetrics {
  const screenWidth = useScreenWidth();
  const systemFontScale = Math.max(useWindowDimensions().fontScale, 1);
  const { is24Hour } = useFormatter();
  return useMemo(() => {
    const { dayCount, hourHeight, maxFontScale } = VIEW_METRICS[view];
    const fontScale = Math.min(systemFontScale, maxFontScale);
    const gutterWidth = GUTTER_WIDTHS[is24Hour ? 'is24Hour' : 'is12Hour'] * Math.min(fontScale, MAX_COLUMN_FONT_SCALE);
    const dayWidth = (screenWidth - gutterWidth) / dayCount;
    return { startHour, endHour, gutterWidth, dayWidth, dayCount, hourHeight: hourHeight * fontScale, fontScale };
  }, [view, startHour, endHour, screenWidth, systemFontScale, is24Hour]);
}
