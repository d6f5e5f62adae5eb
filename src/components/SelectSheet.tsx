import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { createSearchFilter } from '@/core/domain/search';
import { createThemedStyles, layout, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import type { ChoiceProps, Option } from './option.types';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 15;

const filterOptions = createSearchFilter((option: Option<unknown>) => [option.label]);

interface SelectSheetProps<Value> extends ChoiceProps<Value> {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

export function SelectSheet<Value>({
  title,
  isOpen,
  onClose,
  options,
  value,
  onChange,
}: SelectSheetProps<Value>) {
  const styles = useStyles();
  const [query, setQuery] = useState('');

  function renderOption({ item }: { item: Option<Value> }) {
    const isSelected = item.value === value;
    return (
      <Touchable
        label={null}
        role="radio"
        aria-checked={isSelected}

        onPress={() => {
          onChange(item.value);
          onClose();
        }}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <View style={styles.optionText}>
          <Text
            variant={isSelected ? 'subheading' : 'body'}
            color={isSelected ? 'secondary' : 'text'}
          >
            {item.label}
          </Text>
          {item.description && (
            <Text variant="caption" color="textSecondary">
              {item.description}
            </Text>
          )}
        </View>
        {isSelected && <Icon icon={Check} color="secondary" />}
      </Touchable>
    );
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => setQuery('')}
      isScrollable={false}
    >
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField label="Search the list" value={query} onChangeText={setQuery} />
      )}
      <FlatList
        data={filterOptions(options, query)}
        extraData={value}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.noMatches}>
            Nothing matches “{query.trim()}”.
          </Text>
        }
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  selectedOption: { backgroundColor: colors.secondaryMuted },
  optionText: { flex: 1 },
  noMatches: { padding: spacing.xxl },
}));
