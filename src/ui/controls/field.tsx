import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useText } from '@/i18n';

import { Icon, type IconSource } from '../content/icon';
import { Column } from '../content/stack';
import { Text } from '../content/text';
import { themedStyles } from '../theme/theme';
import { useControlFill } from '../theme/theme';
import { CARD_PADDING, radius, space, type Tone } from '../theme/tokens';
import { RevealError } from './reveal-errors';
import { Touchable } from './touchable';

export interface FieldProps {
  label?: string;
  error?: string;
  hint?: string;
  grow?: boolean;
}

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  const fieldStyles = useFieldStyles();
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);
  const message = useRef<View>(null);
  const reveal = useContext(RevealError);
  useEffect(() => {
    if (error && message.current) {
      reveal?.(message.current);
    }
  }, [error, reveal]);
  return error ? (
    <View ref={message} role="alert" style={fieldStyles.error}>
      <Icon icon={CircleAlert} tone="danger" size={15} />
      <Text variant="caption" tone="danger">
        {error}
      </Text>
    </View>
  ) : null;
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6} grow={grow}>
      {label ? (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

interface SelectFieldProps extends FieldProps {
  label: string;
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconSource;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  tone,
  disabled,
  onPress,
  ...field
}: SelectFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const { t } = useText();
  const backgroundColor = useControlFill();
  const shown = value || (placeholder ?? t('ui.choose'));
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}: ${shown}`}
        disabled={disabled}
        onPress={onPress}
        style={[fieldStyles.box, { backgroundColor }, !!field.error && fieldStyles.invalid]}
      >
        {icon && <Icon icon={icon} tone={tone} size={18} />}
        <Text grow tone={value ? 'text' : 'muted'}>
          {shown}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  invalid: { borderColor: colors.danger },
}));
