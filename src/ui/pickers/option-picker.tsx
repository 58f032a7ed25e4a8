import Tick from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { fold } from '@/domain/text';
import { useText } from '@/i18n';

import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { type FieldProps, SelectField } from '../controls/field';
import type { Option } from '../controls/segmented';
import { SearchField } from '../controls/text-field';
import { ListRow } from '../layout/list-row';
import { Sheet } from '../overlays/sheet';
import { GUTTER, space } from '../theme/tokens';

const SEARCH_FROM = 9;

/** Every picker is a sheet that shows while mounted, and closes itself once a value is chosen. */
export interface PickerProps<Value, Chosen = Value> {
  title?: string;
  value: Value;
  onChange: (value: Chosen) => void;
  onClose: () => void;
}

interface OptionPickerProps<Value> extends PickerProps<Value | null | undefined, Value> {
  title: string;
  options: readonly Option<Value>[];
  footer?: ReactNode;
}

export function OptionPicker<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
  footer,
}: OptionPickerProps<Value>): ReactNode {
  const { t } = useText();
  const [query, setQuery] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const words = fold(query).split(/\s+/);
  const matches = options.filter(({ label, detail = '' }) => {
    const text = fold(`${label} ${detail}`);
    return words.every((word) => text.includes(word));
  });

  function choose(option: Option<Value> | undefined): void {
    if (option) {
      onClose();
      onChange(option.value);
    }
  }

  const search = (
    <SearchField
      value={query}
      onChangeText={setQuery}
      onSubmitEditing={() => choose(query ? matches[0] : undefined)}
    />
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={false}
      tall={searchable}
      header={searchable && search}
      footer={footer}
    >
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        style={searchable && styles.fill}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          query ? (
            <Text tone="muted" align="center" style={styles.empty}>
              {t('ui.noMatches', { query })}
            </Text>
          ) : null
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.detail}
            icon={item.icon}
            tone={item.tone}
            role="radio"
            aria-checked={item.value === value}
            accessory={item.value === value && <Icon icon={Tick} tone="accent" />}
            onPress={() => choose(item)}
          />
        )}
      />
    </Sheet>
  );
}

/** What the fields that open a picker have in common. */
export interface PickerFieldProps<Value, Chosen = Value> extends FieldProps {
  label: string;
  value: Value;
  onChange: (value: Chosen) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function OptionField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...field
}: PickerFieldProps<Value | null | undefined, Value> & {
  options: readonly Option<Value>[];
}): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <SelectField
        {...field}
        value={chosen?.label}
        icon={chosen?.icon}
        tone={chosen?.tone}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionPicker
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: GUTTER },
  empty: { paddingVertical: space.xl },
});
