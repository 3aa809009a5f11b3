import BookUser from 'lucide-react-native/icons/book-user';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/queries/device-context';
import { createThemedStyles, radius, spacing } from '@/shared/theme';
import { Banner, Button, ListRow, Screen, Text } from '@/shared/ui';

const EXAMPLE_ROWS = [
  ['Client', 'Horse', 'Weeks', 'Last shod'],
  ['H Price', 'Otto', '6', '1 Dec'],
  ['', 'Tilly', '8', '17 Nov'],
  ['B Ellis', 'Rio', '5', '9 Dec'],
];

interface ImportIntroductionProps {
  header: ReactNode;
  onChooseFile(): void;
}

export function ImportIntroduction({ header, onChooseFile }: ImportIntroductionProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={header}
      footer={
        <>
          {!isOnline && <Banner icon={CloudOff} message="Needs connection to read a file." />}
          <Button label="Choose a file" icon={FolderOpen} onPress={onChooseFile} />
        </>
      }
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          Bring your book in
        </Text>
        <Text tone="secondary">Choose the list you already keep. It doesn't need tidying first.</Text>
      </View>
      <View accessible role="img" aria-label="An example sheet, with a row for each horse" style={styles.sheet}>
        {EXAMPLE_ROWS.map((cells, rowIndex) => (
          <View key={rowIndex} style={[styles.sheetRow, rowIndex === 0 && styles.headerRow]}>
            {cells.map((text, columnIndex) => (
              <View key={columnIndex} style={[styles.cell, columnIndex === cells.length - 1 && styles.lastCell]}>
                <Text
                  variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
                  tone={rowIndex === 0 ? 'accent' : 'primary'}
                  numberOfLines={1}
                  allowFontScaling={false}
                >
                  {text}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
      <ListRow
        icon={FileSpreadsheet}
        title="Your own spreadsheet"
        subtitle="Excel (.xlsx) or CSV, with a row for each horse. Up to 10,000 rows and 5 MB."
      />
      <ListRow icon={BookUser} title="Or your contacts" subtitle="Exported from Google or Outlook as CSV." />
      <ListRow
        icon={Eye}
        title="You check it first"
        subtitle="Nothing is saved until you say so, and nobody is added twice."
        hasDivider={false}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  introduction: { gap: spacing.xs, paddingTop: spacing.sm },
  sheet: {
    marginTop: 20,
    marginBottom: spacing.md,
    borderWidth: 1,
    borderColor: colours.divider,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  sheetRow: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colours.divider },
  headerRow: { borderTopWidth: 0, backgroundColor: colours.accentSurface },
  cell: { flex: 1, padding: 9, borderRightWidth: 1, borderRightColor: colours.divider },
  lastCell: { flex: 1.3, borderRightWidth: 0 },
}));
