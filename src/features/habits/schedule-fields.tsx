import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';

import { FREQUENCIES, type Frequency } from '@/domain/habits/schedule';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { Field } from '@/ui/controls/field';
import { Segmented } from '@/ui/controls/segmented';
import { TextField } from '@/ui/controls/text-field';

interface FrequencyFieldsProps {
  frequency: Frequency;
  everyDays: string;
  hint: string | undefined;
  error: string | undefined;
  onChange: (changes: { frequency?: Frequency; everyDays?: string }) => void;
}

export function FrequencyFields(props: FrequencyFieldsProps): ReactNode {
  const { frequency, everyDays, hint, error, onChange } = props;
  const { t } = useText();
  return (
    <>
      <Field label={t('habits.form.frequency')} hint={hint}>
        <Segmented
          label={t('habits.form.frequency')}
          options={FREQUENCIES.map((value) => ({ value, label: t(`habits.frequency.${value}`) }))}
          value={frequency}
          onChange={(chosen) => onChange({ frequency: chosen })}
        />
      </Field>
      {frequency === 'interval' && (
        <TextField
          label={t('habits.form.everyDays')}
          value={everyDays}
          error={error}
          keyboardType="number-pad"
          selectTextOnFocus
          onChangeText={(text) => onChange({ everyDays: text })}
        />
      )}
    </>
  );
}

interface LimitChoiceProps {
  isLimit: boolean;
  onChange: (isLimit: boolean) => void;
}

export function LimitChoice({ isLimit, onChange }: LimitChoiceProps): ReactNode {
  const { t } = useText();
  return (
    <Field hint={isLimit ? t('habits.limit.hint') : undefined}>
      <Row>
        <Chip
          icon={Ban}
          role="checkbox"
          label={t('habits.limit.choose')}
          selected={isLimit}
          onPress={() => onChange(!isLimit)}
        />
      </Row>
    </Field>
  );
}
