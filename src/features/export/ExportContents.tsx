import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ExportSummary } from '@/queries/exports';
import { formatCount } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Card, Horseshoe, ListRow, SwitchRow } from '@/shared/ui';
import { formatByteCount } from './export-text';

interface ExportContentsProps {
  summary: ExportSummary;
  includesPhotos: boolean;
  isDisabled: boolean;
  onChangeIncludesPhotos(includesPhotos: boolean): void;
}

export function ExportContents({
  summary,
  includesPhotos,
  isDisabled,
  onChangeIncludesPhotos,
}: ExportContentsProps): ReactElement {
  const { clientCount, horseCount, visitCount, appointmentCount, photoCount, photoByteCount } = summary;
  return (
    <>
      {photoCount > 0 && (
        <Card style={styles.photos}>
          <SwitchRow
            label="Include photos"
            hint={`${formatCount(photoCount, 'original')} with markup, by client, horse and date. About ${formatByteCount(photoByteCount)}.`}
            value={includesPhotos}
            isDisabled={isDisabled}
            onChange={onChangeIncludesPhotos}
          />
        </Card>
      )}
      <ListRow icon={Users} title={formatCount(clientCount, 'client')} subtitle="Contact details and notes" />
      <ListRow icon={Horseshoe} title={formatCount(horseCount, 'horse')} subtitle="Shoes, intervals and due dates" />
      <ListRow
        icon={ClipboardList}
        title={formatCount(visitCount, 'visit')}
        subtitle="Work on each hoof, and charges"
      />
      <ListRow
        icon={CalendarDays}
        title={formatCount(appointmentCount, 'appointment')}
        subtitle="With your loadout and settings"
        hasDivider={false}
      />
    </>
  );
}

const styles = StyleSheet.create({ photos: { marginBottom: spacing.xs, paddingVertical: spacing.xs } });
