import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CalendarDate } from '@/domain/dates';
import { useLocalDay } from '@/queries/account-context';
import { createThemedStyles, radius } from '@/shared/theme';
import { Text } from '@/shared/ui';
import { MAX_COLUMN_FONT_SCALE } from './use-grid-metrics';

const DIAMETER = 28;

/** The day of the month, in a filled circle when selected. Today is otherwise ringed. */
export function DayNumber({ date, isSelected }: { date: CalendarDate; isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const isToday = date === useLocalDay().today;
  const unselectedTone = isToday ? 'accent' : 'primary';
  return (
    <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
      <Text
        variant="secondaryStrong"
        tone={isSelected ? 'onAccent' : unselectedTone}
        isTabular
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  circle: {
    minWidth: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colours.accent },
  selected: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
