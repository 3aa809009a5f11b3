import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChecklistLine } from '@/domain/loadout/loadout';
import { formatLineLabel } from '@/domain/loadout/loadout-lines';
import { createThemedStyles, sizes, spacing } from '@/shared/theme';
import { Checkbox, CheckMark, Text, Touchable } from '@/shared/ui';
import { LineRow } from './LineRow';

interface ChecklistRowProps {
  line: ChecklistLine;
  onChange(isTicked: boolean): void;
  /** Shows the line's horses. Equipment has none, so its whole row ticks it. */
  onOpen(): void;
}

export function ChecklistRow({ line, onChange, onOpen }: ChecklistRowProps): ReactElement {
  const styles = useStyles();
  const { isTicked, packedQuantity, quantity } = line;
  const label = formatLineLabel(line);
  const tone = isTicked ? 'secondary' : 'primary';
  if (line.kind === 'equipment') return <Checkbox label={label} tone={tone} isChecked={isTicked} onChange={onChange} />;

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isTicked}
        onPress={() => onChange(!isTicked)}
        style={styles.tickTarget}
      >
        <CheckMark isChecked={isTicked} />
      </Touchable>
      <View style={styles.line}>
        <LineRow line={line} tone={tone} hasDivider={false} onPress={onOpen}>
          {!isTicked && packedQuantity > 0 && (
            <Text variant="secondaryStrong" tone="warning">
              {quantity - packedQuantity} more since you packed
            </Text>
          )}
        </LineRow>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colours.divider },
  // The target extends into the screen margin, so that the box lines up with the equipment boxes.
  tickTarget: {
    justifyContent: 'center',
    marginLeft: -sizes.screenMargin,
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.md,
  },
  line: { flex: 1 },
}));
