import { useRef, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  DEFAULT_REMINDER_TEMPLATE,
  MAX_TEMPLATE_LENGTH,
  PLACEHOLDERS,
  renderReminder,
  type Placeholder,
} from '@/domain/reminders/reminder-template';
import { measureSms } from '@/domain/reminders/sms-segments';
import { useLocalDay } from '@/queries/account-context';
import { reminderQueries } from '@/queries/reminders';
import { useStoreQuery } from '@/queries/store-query';
import { formatCount, joinDetails, useFormatter } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Chip, SectionHeader, Text, TextField } from '@/shared/ui';
import { MessageBubble } from './MessageBubble';
import { renderStopReminder } from './reminder-text';
import { describePlaceholderError, type TemplateValues } from './template-form';

interface Selection {
  start: number;
  end: number;
}

export function TemplateEditor({ control }: { control: Control<TemplateValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'reminderTemplate' });
  const template = field.value;
  const selection = useRef<Selection | null>(null);
  // The input's selection is controlled only for the render after an insertion; otherwise it would fight the keyboard.
  const [insertedSelection, setInsertedSelection] = useState<Selection>();

  function insertPlaceholder(placeholder: Placeholder): void {
    const { start, end } = selection.current ?? { start: template.length, end: template.length };
    field.onChange(template.slice(0, start) + placeholder + template.slice(end));
    selection.current = { start: start + placeholder.length, end: start + placeholder.length };
    setInsertedSelection(selection.current);
  }

  function resetTemplate(): void {
    selection.current = null;
    field.onChange(DEFAULT_REMINDER_TEMPLATE);
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label="Message"
        value={template}
        hint="Tap a detail below to add it. It is filled in for each client."
        multiline
        maxLength={MAX_TEMPLATE_LENGTH}
        selection={insertedSelection}
        error={describePlaceholderError(template) ?? fieldState.error?.message}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSelectionChange={(event) => {
          selection.current = event.nativeEvent.selection;
          setInsertedSelection(undefined);
        }}
      />
      <View style={styles.placeholders}>
        {PLACEHOLDERS.map((placeholder) => (
          <Chip
            key={placeholder}
            label={placeholder}
            aria-label={`Insert ${placeholder}`}
            style={styles.placeholder}
            onPress={() => insertPlaceholder(placeholder)}
          />
        ))}
      </View>
      <SectionHeader
        title="Preview"
        action={
          template === DEFAULT_REMINDER_TEMPLATE ? undefined : { label: 'Reset to default', onPress: resetTemplate }
        }
      />
      <TemplatePreview template={template.trim()} />
    </>
  );
}

/** Previews the next real reminder, or an example when nothing is booked. */
function TemplatePreview({ template }: { template: string }): ReactElement {
  const formatter = useFormatter();
  const { data: reminders } = useStoreQuery(reminderQueries.upcoming(useLocalDay()));
  const reminder = reminders?.find(({ state }) => state.kind === 'ready');
  const example = { clientName: 'Jo Shaw', horseNames: ['Ace', 'Pip'], time: formatter.formatTimeOfDay('09:00') };
  const message = reminder ? renderStopReminder(template, reminder, formatter) : renderReminder(template, example);
  const { segmentCount, nonGsmCharacter } = measureSms(message);
  return (
    <View style={styles.preview}>
      <MessageBubble message={message || ' '} />
      <Text variant="caption" tone={segmentCount > 1 ? 'warning' : 'secondary'} isTabular>
        {joinDetails([formatCount([...message].length, 'character'), `counts as ${formatCount(segmentCount, 'text')}`])}
      </Text>
      {nonGsmCharacter !== null && segmentCount > 1 && (
        <Text variant="caption" tone="secondary">
          {`Using ${nonGsmCharacter} cuts each text from 160 characters to 70.`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholders: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.md },
  placeholder: { flexGrow: 1 },
  preview: { gap: spacing.xs },
});
