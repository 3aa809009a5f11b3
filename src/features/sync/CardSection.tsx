import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/shared/theme';
import { Button, SectionHeader, Text } from '@/shared/ui';

const PAGE_SIZE = 10;

interface CardSectionProps<Item> {
  title: string;
  explanation: string;
  items: Item[];
  children(item: Item): ReactElement;
}

/** Shows `items` a page at a time, or nothing when there are none. */
export function CardSection<Item>({
  title,
  explanation,
  items,
  children,
}: CardSectionProps<Item>): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Text variant="secondary" tone="secondary" style={styles.explanation}>
        {explanation}
      </Text>
      {items.slice(0, visibleCount).map(children)}
      {items.length > visibleCount && (
        <Button
          label={`Show more (${items.length - visibleCount})`}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ explanation: { marginTop: -spacing.sm, marginBottom: spacing.md } });
