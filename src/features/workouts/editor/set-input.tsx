import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';

import type { Parsed } from '@/domain/decimal';
import type { Problem } from '@/domain/problems';
import type { SetField } from '@/domain/workouts/exercise';
import { useText } from '@/i18n';
import { font } from '@/ui/theme/fonts';
import { scaled } from '@/ui/theme/text-size';
import { themedStyles, useColors } from '@/ui/theme/theme';
import { radius, TARGET } from '@/ui/theme/tokens';

interface SetInputProps {
  label: string;
  field: SetField;
  read: (text: string) => Parsed<number | null>;
  value: number | null;
  onFocus: () => void;
  onValue: (value: number | null) => void;
  onProblem: (problem: Problem | null) => void;
}

/** Passes on each usable number as it is typed, and keeps any other text for the user to correct. */
export function SetInput({
  label,
  field,
  read,
  value,
  onFocus,
  onValue,
  onProblem,
}: SetInputProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { format } = useText();
  const [typed, setTyped] = useState<{ text: string; readable: boolean } | null>(null);
  const [focused, setFocused] = useState(false);
  const plain = field === 'seconds' ? format.clock(value ?? 0) : format.numberInput(value ?? 0);

  function type(text: string): void {
    const parsed = read(text);
    setTyped({ text, readable: parsed.ok });
    onProblem(parsed.ok ? null : parsed.problem);
    if (parsed.ok) {
      onValue(parsed.value);
    }
  }

  return (
    <TextInput
      aria-label={label}
      aria-invalid={typed?.readable === false}
      value={typed?.text ?? (value === null ? '' : plain)}
      placeholder={field === 'seconds' ? format.clock(0) : '–'}
      placeholderTextColor={colors.muted}
      inputMode={field === 'reps' ? 'numeric' : 'decimal'}
      returnKeyType="done"
      selectTextOnFocus
      selectionColor={colors.workouts}
      maxFontSizeMultiplier={1.5}
      onChangeText={type}
      onFocus={() => {
        setFocused(true);
        onFocus();
      }}
      onBlur={() => {
        setFocused(false);
        setTyped((last) => (last?.readable ? null : last));
      }}
      style={scaled(
        [styles.input, focused && styles.focused, typed?.readable === false && styles.invalid],
        1.5,
      )}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...font('semibold'),
    width: '100%',
    minHeight: TARGET,
    padding: 0,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.line,
    color: colors.text,
    fontSize: 16,
    textAlign: 'center',
  },
  focused: { borderColor: colors.workouts },
  invalid: { borderColor: colors.danger },
}));
