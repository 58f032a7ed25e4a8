import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { parseAmount, ZERO } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { useText } from '@/i18n';
import { TextField, type TextFieldProps } from '@/ui/controls/text-field';

interface AmountFieldProps extends TextFieldProps {
  /** The text as typed. Read it with `parseAmount(value, currency, format.marks)` on saving. */
  value: string;
  currency: Currency;
  allowZero?: boolean;
  allowNegative?: boolean;
}

// The decimal pad of iOS has no minus key.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

/** Says what is wrong with the amount once the user leaves the field. */
export function AmountField({
  currency,
  allowZero,
  allowNegative,
  error,
  ...field
}: AmountFieldProps): ReactNode {
  const { format } = useText();
  const [left, setLeft] = useState<string | null>(null);
  const parsed =
    left === field.value && left !== ''
      ? parseAmount(left, currency, format.marks, { allowZero, allowNegative })
      : null;
  return (
    <TextField
      keyboardType={allowNegative ? SIGNED_KEYBOARD : 'decimal-pad'}
      placeholder={format.amountInput(ZERO, currency)}
      suffix={currency}
      autoCorrect={false}
      {...field}
      error={error ?? (parsed && !parsed.ok ? format.problem(parsed.problem) : undefined)}
      onBlur={(event) => {
        setLeft(field.value);
        field.onBlur?.(event);
      }}
    />
  );
}
