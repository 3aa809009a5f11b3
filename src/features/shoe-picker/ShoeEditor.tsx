import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { HOOF_NAMES, type Hoof } from '@/domain/horses/hooves';
import { completeShoes, copyShoe, formatShoe, isShod } from '@/domain/horses/shoes';
import type { Shoe } from '@/domain/records';
import { shoeQueries } from '@/queries/shoes';
import { useStoreQuery } from '@/queries/store-query';
import { joinCountsToNouns, joinDetails } from '@/shared/format';
import { useTheme } from '@/shared/theme';
import { Horseshoe, ListRow, Text } from '@/shared/ui';
import { ShoeCard } from './ShoeCard';

interface ShoeEditorProps {
  /** A hoof with no entry shows as barefoot. */
  shoes: readonly Shoe[];
  initialHoof?: Hoof;
  /** Receives all four shoes. */
  onChange(shoes: Shoe[]): void;
}

/** Four hoof rows, one of which is expanded for editing. */
export function ShoeEditor({ shoes, initialHoof = 'LF', onChange }: ShoeEditorProps): ReactElement {
  const { colours } = useTheme();
  const [expandedHoof, setExpandedHoof] = useState(initialHoof);
  const { data: recentSizes = [] } = useStoreQuery(shoeQueries.recentSizes());
  const allShoes = completeShoes(shoes);
  return (
    <View>
      {allShoes.map((shoe) =>
        shoe.hoof === expandedHoof ? (
          <ShoeCard
            key={shoe.hoof}
            shoe={shoe}
            recentSizes={recentSizes}
            onChange={(changedShoe) => onChange(copyShoe(allShoes, changedShoe, [shoe.hoof]))}
            onCopy={(targetHooves) => onChange(copyShoe(allShoes, shoe, targetHooves))}
          />
        ) : (
          <ListRow
            key={shoe.hoof}
            aria-label={`${HOOF_NAMES[shoe.hoof]}, ${formatShoe(shoe)}`}
            leading={<Horseshoe size={36} variant={isShod(shoe.type) ? 'solid' : 'dotted'} />}
            title={
              <>
                {shoe.hoof}{' '}
                <Text weight="regular" tone="secondary">
                  {HOOF_NAMES[shoe.hoof]}
                </Text>
              </>
            }
            subtitle={joinDetails([joinCountsToNouns(formatShoe(shoe)), shoe.notes])}
            indicator={<ChevronDown size={20} color={colours.textSecondary} />}
            onPress={() => setExpandedHoof(shoe.hoof)}
          />
        ),
      )}
    </View>
  );
}
