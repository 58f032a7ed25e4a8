import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { useText } from '@/i18n';

import { Icon, type IconSource } from '../content/icon';
import { Text } from '../content/text';
import { font } from '../theme/fonts';
import { scaled } from '../theme/text-size';
import { useControlFill, themedStyles, useColor, useColors } from '../theme/theme';
import { CARD_PADDING, space, TARGET } from '../theme/tokens';
import { IconButton } from './button';
import { Field, type FieldProps, useFieldStyles } from './field';

export interface TextFieldProps extends TextInputProps, FieldProps {
  label: string;
  /** Shows the label as the placeholder only. */
  hideLabel?: boolean;
  /** No taller than a button. */
  compact?: boolean;
  icon?: IconSource;
  /** A unit, or a control, at the right. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  compact,
  error,
  hint,
  grow,
  icon,
  suffix,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const styles = useStyles();
  const accent = useColor();
  const backgroundColor = useControlFill();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={hideLabel ? undefined : label} error={error} hint={hint} grow={grow}>
      <View
        style={[
          fieldStyles.box,
          compact && styles.compactBox,
          { backgroundColor },
          focused && { borderColor: accent },
          !!error && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} size={18} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.muted}
          selectionColor={accent}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={scaled(
            [styles.input, input.multiline && styles.multiline, compact && styles.compact, style],
            input.maxFontSizeMultiplier ?? 2,
          )}
        />
        {typeof suffix === 'string' ? <Text tone="muted">{suffix}</Text> : suffix}
      </View>
    </Field>
  );
}

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  label?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const clear = (
    <IconButton
      icon={X}
      variant="ghost"
      label={t('ui.clearSearch')}
      onPress={() => input.onChangeText('')}
      style={styles.clear}
    />
  );
  return (
    <TextField
      label={label ?? t('common.search')}
      hideLabel
      icon={Search}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      suffix={input.value ? clear : null}
      {...input}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...font('regular'),
    // The box around it shows focus.
    ...Platform.select({ web: { outlineStyle: 'solid', outlineWidth: 0 } as const }),
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    color: colors.text,
    // Safari on a phone zooms the page into any smaller field.
    fontSize: 16,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  compactBox: { minHeight: TARGET },
  // It reaches over the box's border, so that the target is whole.
  compact: { minHeight: TARGET, marginVertical: -1, lineHeight: 20 },
  clear: { marginRight: -CARD_PADDING },
}));
