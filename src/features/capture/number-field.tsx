import { type ReactNode, useState } from 'react';

import { type Parsed, parseDecimal } from '@/domain/decimal';
import { useText } from '@/i18n';
import { TextField, type TextFieldProps } from '@/ui/controls/text-field';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  decimals?: number;
  /** Null for an empty field. Unreadable text gives NaN, which every action refuses. */
  onChange: (value: number | null) => void;
}

export function NumberField({
  value,
  decimals = 0,
  onChange,
  error,
  ...field
}: NumberFieldProps): ReactNode {
  const { format } = useText();
  const [text, setText] = useState(Number.isFinite(value) ? format.numberInput(value ?? 0) : '');
  const read = (typed: string): Parsed<number> | null =>
    typed.trim() === '' ? null : parseDecimal(typed, decimals, format.marks);
  const parsed = read(text);

  function change(typed: string): void {
    const next = read(typed);
    setText(typed);
    onChange(next && (next.ok ? next.value / 10 ** decimals : Number.NaN));
  }

  return (
    <TextField
      {...field}
      keyboardType={decimals > 0 ? 'decimal-pad' : 'number-pad'}
      value={text}
      error={parsed && !parsed.ok ? format.problem(parsed.problem) : error}
      onChangeText={change}
    />
  );
}
