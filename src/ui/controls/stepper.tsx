import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useText } from '@/i18n';

import { Row } from '../content/stack';
import { Text } from '../content/text';
import { useLargeText } from '../theme/theme';
import { IconButton } from './button';
import { Field } from './field';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  /** Shown in place of the bare number. */
  text?: string;
  error?: string;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  text,
  error,
}: StepperProps): ReactNode {
  const { t, format } = useText();
  const isLarge = useLargeText();
  return (
    <Field error={error}>
      {isLarge && <Text>{label}</Text>}
      <Row>
        {!isLarge && <Text grow>{label}</Text>}
        <IconButton
          icon={Minus}
          tone="text"
          label={t('ui.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="strong" align="center" tabular aria-live="polite" style={styles.value}>
          {text ?? format.number(value)}
        </Text>
        <IconButton
          icon={Plus}
          tone="text"
          label={t('ui.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36 } });
