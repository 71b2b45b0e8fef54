import { FlashList } from '@shopify/flash-list';
import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '@/constants/theme';

import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListCell } from './ListCell';
import type { Option, OptionValue } from './option';
import { RowContent } from './RowContent';
import { RowDivider } from './RowDivider';
import { SearchField } from './SearchField';
import { Touchable } from './Touchable';

export interface PickerOption<Value> extends Option<Value> {
  subtitle?: string;
}

interface PickerListProps<Value> {
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  searchable: boolean;
  onChange: (value: Value) => void;
}

/** Those that have the query as whole words come first: India before Indiana. */
const search = <Value,>(options: readonly PickerOption<Value>[], query: string) => {
  const wordsIn = (text: string) =>
    text
      .trim()
      .toLowerCase()
      .replace(/[\s/,·]+/g, ' ');
  const having = (text: string) =>
    options.filter(({ label, subtitle = '' }) =>
      ` ${wordsIn(`${label} ${subtitle}`)} `.includes(text),
    );
  return union(having(` ${wordsIn(query)} `), having(wordsIn(query)));
};

/** The content of a `PickerSheet`. */
export const PickerList = <Value extends OptionValue>({
  options,
  value,
  searchable,
  onChange,
}: PickerListProps<Value>) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  const renderOption = (option: PickerOption<Value>, index: number) => {
    const checked = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-label={option.label}
        aria-checked={checked}
        accessibilityHint={option.subtitle}
        onPress={() => onChange(option.value)}
        style={checked && styles.checked}
      >
        {index > 0 && <RowDivider />}
        <RowContent
          title={option.label}
          subtitle={option.subtitle}
          right={checked && <Icon name="check" color={palette.primary} />}
        />
      </Touchable>
    );
  };

  if (options.length === 0)
    return <EmptyState icon="playlist-remove" title={t('common.noOptions')} />;

  if (!searchable) {
    return (
      <View style={styles.edgeToEdge}>
        {options.map((option, index) => (
          <View key={String(option.value)}>{renderOption(option, index)}</View>
        ))}
      </View>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        CellRendererComponent={ListCell}
        // Each search starts again from the top.
        key={query}
        data={search(options, query)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item, index }) => renderOption(item, index)}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('common.noMatches')}
            message={t('common.noMatchesHint')}
          />
        }
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
};

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.lg },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  checked: { backgroundColor: palette.tint },
});
