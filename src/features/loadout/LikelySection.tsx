import type { ReactElement } from 'react';
import type { Loadout } from '@/domain/loadout/loadout';
import type { LoadoutLine } from '@/domain/loadout/loadout-lines';
import { formatCount } from '@/shared/format';
import { SectionHeader, Text } from '@/shared/ui';
import { LineRow } from './LineRow';
import { LIKELY_TITLE } from './loadout-text';

interface LikelySectionProps {
  loadout: Loadout;
  onOpen(line: LoadoutLine): void;
}

export function LikelySection({ loadout: { likelyHorses, likelyLines }, onOpen }: LikelySectionProps): ReactElement {
  const subject = formatCount(likelyHorses.length, 'horse falls', 'horses fall');
  return (
    <>
      <SectionHeader title={LIKELY_TITLE} />
      <Text variant="secondary" tone="secondary">
        {subject} due with no booking{likelyLines.length === 0 ? ', and no shoes to count.' : '.'}
      </Text>
      {likelyLines.map((line) => (
        <LineRow key={line.name} line={line} onPress={() => onOpen(line)} />
      ))}
    </>
  );
}
