import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';
import { useControlSurface } from './control-surface';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The gap between the track's edge and the selected segment's fill. It is part of the segment's touch target. */
const FILL_INSET = 3;
/** Below this window width, at the default text size, each segment takes the width of its label. */
const MIN_EQUAL_SEGMENTS_WIDTH = 360;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fitsLabels = width / fontScale < MIN_EQUAL_SEGMENTS_WIDTH;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: useControlSurface() }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, fitsLabels && styles.fittedSegment]}
          >
            {isSelected && <View style={styles.selectedFill} />}
            <Text
              variant="secondary"
              weight={isSelected ? 'semibold' : 'medium'}
              tone={isSelected ? 'primary' : 'secondary'}
              align="center"
              style={fitsLabels && styles.fittedLabel}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: { flexGrow: 1, flexBasis: 0, minHeight: sizes.touchTarget, justifyContent: 'center' },
  fittedSegment: { flexBasis: 'auto', paddingHorizontal: spacing.xs + FILL_INSET },
  fittedLabel: { fontSize: 14 },
  selectedFill: {
    position: 'absolute',
    inset: FILL_INSET,
    borderRadius: radius.control - FILL_INSET,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.surfaceRaised,
  },
}));
