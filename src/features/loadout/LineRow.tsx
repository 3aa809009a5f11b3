import type { ReactElement } from 'react';
import { formatHoofSplit, formatLineLabel, type LoadoutLine } from '@/domain/loadout/loadout-lines';
import { formatCount } from '@/shared/format';
import { ListRow, Text, type ListRowProps } from '@/shared/ui';

interface LineRowProps extends Pick<ListRowProps, 'tone' | 'hasDivider' | 'children'> {
  line: LoadoutLine;
  onPress(): void;
}

/** A line of shoes, pads or studs, with the number of horses that it is for. */
export function LineRow({ line, ...rowProps }: LineRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={formatLineLabel(line)}
      subtitle={line.kind === 'shoe' && formatHoofSplit(line.shares)}
      trailing={
        <Text variant="caption" tone="secondary" isTabular>
          {formatCount(line.shares.length, 'horse')}
        </Text>
      }
      hasChevron
    />
  );
}
