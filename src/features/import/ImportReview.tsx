import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExistingClient } from '@/domain/imports/import-matching';
import { countPlan, planImport, type ImportCounts, type PlannedClient } from '@/domain/imports/import-plan';
import type { ImportColumn, ImportField, ImportPreview, ImportProblem } from '@/queries/imports';
import { useStoreWrite } from '@/queries/store-query';
import { formatCount } from '@/shared/format';
import { sizes, spacing } from '@/shared/theme';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  SegmentedControl,
  SwitchRow,
  VirtualList,
  type VirtualListRef,
} from '@/shared/ui';
import { saveImport, type ImportReceipt } from '@/storage/imports';
import { formatNewRecords } from './count-text';
import { isClientNameField } from './field-names';
import { FieldSheet } from './FieldSheet';
import { ClientRow, ColumnRow, ProblemRow } from './ReviewRows';
import { ReviewSummary } from './ReviewSummary';
import type { ImportFile } from './use-import-file';

type Tab = 'columns' | 'clients' | 'problems';
type ReviewItem =
  | { tab: 'columns'; column: ImportColumn; index: number }
  | { tab: 'clients'; planned: PlannedClient }
  | { tab: 'problems'; problem: ImportProblem };

const TABS: { value: Tab; label: string }[] = [
  { value: 'columns', label: 'Columns' },
  { value: 'clients', label: 'Clients' },
  { value: 'problems', label: 'Problems' },
];

interface ImportReviewProps {
  header: ReactNode;
  file: ImportFile;
  preview: ImportPreview;
  existingClients: ExistingClient[];
  onSaved(receipt: ImportReceipt): void;
}

function listItems(tab: Tab, { columns, problems }: ImportPreview, plan: PlannedClient[]): ReviewItem[] {
  if (tab === 'clients') return plan.map((planned) => ({ tab, planned }));
  if (tab === 'problems') return problems.map((problem) => ({ tab, problem }));
  return columns.map((column, index) => ({ tab, column, index })).filter(({ column }) => column.samples.length > 0);
}

/** Returns null when the import would change nothing. */
function getSaveLabel(counts: ImportCounts): string | null {
  const newRecords = formatNewRecords(counts);
  if (newRecords) return `Import ${newRecords}`;
  return counts.updatedCount > 0 ? 'Add the missing details' : null;
}

export function ImportReview({ header, file, preview, existingClients, onSaved }: ImportReviewProps): ReactElement {
  const [tab, setTab] = useState<Tab>('columns');
  const [remindersOptIn, setRemindersOptIn] = useState(false);
  const [fieldSheet, setFieldSheet] = useState({ columnIndex: 0, isOpen: false });
  const listRef = useRef<VirtualListRef<ReviewItem>>(null);
  const controlsOffsetRef = useRef(0);
  const save = useStoreWrite(saveImport, { onSuccess: onSaved });
  const plan = useMemo(() => planImport(preview.clients, existingClients), [preview, existingClients]);
  const counts = useMemo(() => countPlan(plan), [plan]);
  const items = useMemo(() => listItems(tab, preview, plan), [tab, preview, plan]);
  const hasNameColumn = preview.columns.some(({ field }) => isClientNameField(field));
  const problemRowCount = new Set(preview.problems.map(({ rowNumber }) => rowNumber)).size;
  const saveLabel = getSaveLabel(counts);

  function changeField(field: ImportField | null): void {
    file.change({
      fields: preview.columns.map((column, index) => (index === fieldSheet.columnIndex ? field : column.field)),
    });
  }

  function showProblems(): void {
    setTab('problems');
    listRef.current?.scrollToOffset({ offset: controlsOffsetRef.current, animated: false });
  }

  function renderItem({ item }: { item: ReviewItem }): ReactElement {
    if (item.tab === 'clients') return <ClientRow planned={item.planned} />;
    if (item.tab === 'problems') return <ProblemRow problem={item.problem} />;
    const openSheet = () => setFieldSheet({ columnIndex: item.index, isOpen: true });
    return <ColumnRow column={item.column} isDisabled={file.isLoading} onPress={openSheet} />;
  }

  const listHeader = (
    <>
      <ReviewSummary file={file} preview={preview} counts={hasNameColumn ? counts : null} />
      {plan.some(({ client, existing }) => !existing && !client.hasReminderChoice) && (
        <SwitchRow
          label="Text reminders"
          hint="Turn on if these clients have agreed"
          value={remindersOptIn}
          onChange={setRemindersOptIn}
        />
      )}
      <View style={styles.controls} onLayout={(event) => void (controlsOffsetRef.current = event.nativeEvent.layout.y)}>
        {!hasNameColumn && (
          <Banner icon={TriangleAlert} message="Tap the column with your clients' names, and choose Client." />
        )}
        {problemRowCount > 0 && (
          <Banner
            icon={TriangleAlert}
            message={formatCount(problemRowCount, 'row needs a look', 'rows need a look')}
            action={tab === 'problems' ? undefined : { label: 'Show', onPress: showProblems }}
          />
        )}
        <SegmentedControl label="Preview" options={TABS} value={tab} onChange={setTab} />
      </View>
    </>
  );

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <Button
          label={saveLabel ?? (plan.length > 0 ? 'Nothing new to import' : 'Import')}
          isDisabled={saveLabel === null}
          isLoading={save.isPending || file.isLoading}
          onPress={() => save.mutate({ clients: preview.clients, remindersOptIn })}
        />
      }
    >
      <VirtualList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        getItemType={(item) => item.tab}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          tab === 'problems' && hasNameColumn ? (
            <EmptyState icon={CircleCheck} title="No problems" message="Every row was read." isCompact />
          ) : (
            <EmptyState tone="neutral" title="No clients found" message="Check the sheet and its columns." isCompact />
          )
        }
        contentContainerStyle={styles.list}
      />
      <FieldSheet
        column={preview.columns[fieldSheet.columnIndex]}
        isOpen={fieldSheet.isOpen}
        onSelect={changeField}
        onClose={() => setFieldSheet((sheet) => ({ ...sheet, isOpen: false }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
  controls: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
