import { type ReactNode, useState } from 'react';

import { parseDecimal } from '@/domain/decimal';
import { useText } from '@/i18n';
import { TextField, type TextFieldProps } from '@/ui/text-field';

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
  const [text, setText] = useState(
    Number.isFinite(value) ? String(value).replace('.', format.marks.decimal) : '',
  );
  const parsed = text.trim() === '' ? null : parseDecimal(text, decimals, format.marks);

  function change(typed: string): void {
    const next = typed.trim() === '' ? null : parseDecimal(typed, decimals, format.marks);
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
