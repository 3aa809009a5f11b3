import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Text } from '@/shared/ui';

const COLLAPSED_LINE_COUNT = 3;
/** About the number of characters in `COLLAPSED_LINE_COUNT` lines. */
const COLLAPSED_LENGTH = 140;

/** Collapses long notes, so that the last visit stays near the top of the screen. */
export function HorseNotes({ notes }: { notes: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = notes.length > COLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <Card style={isLong && styles.withButton}>
      <Text variant="caption" tone="secondary">
        Notes
      </Text>
      <Text selectable numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {notes}
      </Text>
      {isLong && (
        <Button
          label={isExpanded ? 'Show less' : 'Show all'}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ withButton: { paddingBottom: 0 }, button: { alignSelf: 'flex-start' } });
