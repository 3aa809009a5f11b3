import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HOOF_VIEW_NAMES, HOOF_VIEWS, HOOVES } from '@/domain/horses/hooves';
import type { SectionChoice } from '@/domain/photos/photo-assignment';
import type { PhotoSection } from '@/domain/photos/photos';
import { formatCount } from '@/shared/format';
import { HOOF_OPTIONS } from '@/shared/records/hoof-options';
import { spacing } from '@/shared/theme';
import { ChipGroup, SwitchRow } from '@/shared/ui';

const VIEW_OPTIONS = HOOF_VIEWS.map((view) => ({ value: view, label: HOOF_VIEW_NAMES[view] }));

interface SectionFieldProps {
  photos: readonly PhotoSection[];
  value: SectionChoice;
  onChange(value: SectionChoice): void;
}

/** Pressing a selected chip clears it, since the hoof and the view are both optional. */
export function SectionField({ photos, value, onChange }: SectionFieldProps): ReactElement {
  const ownHooves = HOOVES.filter((hoof) => photos.some(({ section }) => section === hoof));
  const hooflessCount = photos.filter(({ section }) => !ownHooves.some((hoof) => hoof === section)).length;
  const hasDifferentHooves = ownHooves.length + Math.min(hooflessCount, 1) > 1;
  const isHoofOffered = !value.keepsOwnHoof || hooflessCount > 0;
  return (
    <View style={styles.field}>
      {hasDifferentHooves && (
        <SwitchRow
          label="Keep each photo's hoof"
          hint={`Taken as ${ownHooves.join(', ')}`}
          value={value.keepsOwnHoof}
          onChange={(keepsOwnHoof) => onChange({ ...value, keepsOwnHoof })}
        />
      )}
      {isHoofOffered && (
        <ChipGroup
          label={
            value.keepsOwnHoof ? `Hoof section · ${formatCount(hooflessCount, 'photo')} with no hoof` : 'Hoof section'
          }
          options={HOOF_OPTIONS}
          columnCount={4}
          value={value.hoof}
          onSelect={(hoof) => onChange({ ...value, hoof: hoof === value.hoof ? null : hoof })}
        />
      )}
      <ChipGroup
        label="View"
        isLabelHidden={isHoofOffered}
        options={VIEW_OPTIONS}
        columnCount={4}
        value={value.view}
        onSelect={(view) => onChange({ ...value, view: view === value.view ? null : view })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
