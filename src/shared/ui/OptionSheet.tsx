import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createSearchMatcher, normalizeForSearch } from '@/domain/search';
import { sizes, useTheme } from '@/shared/theme';
import { ListRow, type ListRowProps } from './ListRow';
import type { Option } from './option';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { VirtualList } from './VirtualList';

export interface SheetOption<Value> extends Option<Value>, Pick<ListRowProps, 'icon' | 'leading' | 'tone'> {
  description?: string;
}

export interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'isOpen' | 'title' | 'onClose' | 'onDismissed' | 'footer'
> {
  options: readonly SheetOption<Value>[];
  /** The current choice, or null for none. Omit it for a menu of actions, whose rows are buttons, not radios. */
  value?: Value | null;
  /** Adds a search field over labels and descriptions, and virtualises the list. Use it for long lists. */
  searchPlaceholder?: string;
  /** Runs after `onClose`. */
  onSelect(value: NoInfer<Value>): void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  searchPlaceholder,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { colours } = useTheme();
  const isMenu = value === undefined;

  const renderOption = (option: SheetOption<Value>, hasDivider: boolean) => (
    <ListRow
      key={option.value}
      role={isMenu ? 'button' : 'radio'}
      aria-checked={isMenu ? undefined : option.value === value}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      leading={option.leading}
      tone={option.tone}
      indicator={option.value === value && <Check size={sizes.icon} color={colours.accent} />}
      hasDivider={hasDivider}
      onPress={() => {
        sheetProps.onClose();
        onSelect(option.value);
      }}
    />
  );

  return (
    <Sheet {...sheetProps} isScrollable={searchPlaceholder === undefined}>
      {searchPlaceholder === undefined ? (
        <View>{options.map((option, index) => renderOption(option, index < options.length - 1))}</View>
      ) : (
        <SearchableOptions options={options} placeholder={searchPlaceholder} renderOption={renderOption} />
      )}
    </Sheet>
  );
}

interface SearchableOptionsProps<Value> {
  options: readonly SheetOption<Value>[];
  placeholder: string;
  renderOption(option: SheetOption<Value>, hasDivider: boolean): ReactElement;
}

function SearchableOptions<Value>({ options, placeholder, renderOption }: SearchableOptionsProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const searchTexts = useMemo(
    () => options.map((option) => normalizeForSearch(`${option.label} ${option.description ?? ''}`)),
    [options],
  );
  const isMatch = createSearchMatcher(query);
  return (
    <>
      <SearchField label="Search" placeholder={placeholder} value={query} onChangeText={setQuery} />
      <VirtualList
        data={options.filter((_, index) => isMatch(searchTexts[index] ?? ''))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item, true)}
        ListEmptyComponent={
          <Text tone="secondary" align="center">
            {query === '' ? 'Nothing to choose from yet.' : 'Nothing matches. Check the spelling.'}
          </Text>
        }
      />
    </>
  );
}
