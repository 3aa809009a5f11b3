import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HOOVES, type Hoof } from '@/domain/horses/hooves';
import { findShoe } from '@/domain/horses/shoes';
import type { Shoe } from '@/domain/records';
import type { VisitFormValues } from '@/domain/visits/visit-form';
import {
  adjustWorkToShoes,
  findHoofMissingShoe,
  getShoesAfterWork,
  type WorkPerHoof,
} from '@/domain/visits/visit-work';
import { ShoeEditor } from '@/features/shoe-picker';
import { useStoreQuery } from '@/queries/store-query';
import { visitQueries } from '@/queries/visits';
import { spacing, useIsLargeText } from '@/shared/theme';
import { Button, SectionHeader, Sheet } from '@/shared/ui';
import { HoofCard } from './HoofCard';
import { WorkSheet } from './WorkSheet';

export type WorkValues = Pick<VisitFormValues, 'workPerHoof' | 'shoesUsed'>;

interface WorkSectionProps {
  horseId: string;
  draftKey: string;
  values: WorkValues;
  onChange(values: WorkValues): void;
  renderThumbnails(hoof: Hoof): ReactElement[];
}

export function WorkSection({ horseId, draftKey, values, onChange, renderThumbnails }: WorkSectionProps): ReactElement {
  const { workPerHoof, shoesUsed } = values;
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { data: latestPhotoIds } = useStoreQuery(visitQueries.latestPhotoIds(horseId));
  const [workHoof, setWorkHoof] = useState<Hoof | null>(null);
  // Work is adjusted from the values at opening, so that an edit which is taken back leaves it as it was.
  const [shoeEdit, setShoeEdit] = useState<{ hoof: Hoof; baseValues: WorkValues } | null>(null);
  const wornShoes = getShoesAfterWork(workPerHoof, shoesUsed);

  function changeWork(changedWork: WorkPerHoof): void {
    const changedValues = { shoesUsed, workPerHoof: changedWork };
    onChange(changedValues);
    const hoof = findHoofMissingShoe(changedWork, shoesUsed);
    if (hoof) setShoeEdit({ hoof, baseValues: changedValues });
  }

  function changeShoes(shoes: Shoe[]): void {
    const base = shoeEdit?.baseValues ?? values;
    onChange({ shoesUsed: shoes, workPerHoof: adjustWorkToShoes(base.workPerHoof, base.shoesUsed, shoes) });
  }

  return (
    <View>
      <SectionHeader
        title="Work done"
        action={{ label: 'Change shoes', onPress: () => setShoeEdit({ hoof: 'LF', baseValues: values }) }}
        style={styles.header}
      />
      <View style={styles.grid}>
        {HOOVES.map((hoof) => (
          <View key={hoof} style={[styles.cell, isLargeText && styles.fullCell]}>
            <HoofCard
              hoof={hoof}
              work={workPerHoof[hoof]}
              shoe={findShoe(wornShoes, hoof)}
              onChooseWork={() => setWorkHoof(hoof)}
              onTakePhoto={() =>
                navigation.navigate('Capture', {
                  horseId,
                  section: hoof,
                  draftKey,
                  guidePhotoId: latestPhotoIds?.[hoof],
                })
              }
            >
              {renderThumbnails(hoof)}
            </HoofCard>
          </View>
        ))}
      </View>
      <WorkSheet hoof={workHoof} workPerHoof={workPerHoof} onChange={changeWork} onClose={() => setWorkHoof(null)} />
      <Sheet
        isOpen={shoeEdit !== null}
        title="Shoes used"
        footer={<Button label="Done" onPress={() => setShoeEdit(null)} />}
        onClose={() => setShoeEdit(null)}
      >
        <ShoeEditor shoes={shoesUsed} initialHoof={shoeEdit?.hoof} onChange={changeShoes} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  fullCell: { width: '100%' },
});
