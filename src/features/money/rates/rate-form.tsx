import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { setManualRate } from '@/data/areas/rates/manual';
import { quoteOf } from '@/data/areas/rates/overview';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { parseDecimal } from '@/domain/decimal';
import { isCurrency } from '@/domain/money/currency';
import { RATE_BASE } from '@/domain/money/rates/rates';
import { useText } from '@/i18n';
import { TextField } from '@/ui/controls/text-field';
import { CurrencyField } from '@/ui/pickers/currency-picker';
import { DateField } from '@/ui/pickers/date-picker';

import { FormScreen } from '../../shared/form-screen';
import { useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { asQuoted, rateText } from './equation';

const RATE_DECIMALS = 8;

export function RateFormScreen(): ReactNode {
  const { t, format } = useText();
  const { today, settings } = useAppContext();
  const base = settings.baseCurrency;
  const { currency: asked = '' } = useLocalSearchParams<{ currency?: string }>();
  const usual = base === RATE_BASE ? 'EUR' : RATE_BASE;
  const { values, set, leave } = useDraft({
    currency: isCurrency(asked) ? asked : usual,
    rate: '',
    day: today,
  });
  const save = useAction(setManualRate, {
    message: t('common.saved'),
    undo: true,
    onSaved: () => leave('/rates'),
  });
  const found = useLive(quoteOf, values.currency, values.day)?.found;
  const { per, currency, rate } = asQuoted({
    per: base,
    currency: values.currency,
    rate: found?.rate ?? 1,
  });

  async function submit(): Promise<void> {
    const parsed = parseDecimal(values.rate, RATE_DECIMALS, format.marks);
    if (!parsed.ok) {
      save.setProblems({ rate: parsed.problem });
    } else {
      await save.run({ per, currency, day: values.day, rate: parsed.value / 10 ** RATE_DECIMALS });
    }
  }

  return (
    <FormScreen
      title={t('money.rates.set')}
      accent="money"
      onSave={submit}
      error={save.errors.form}
    >
      <CurrencyField
        label={t('common.currency')}
        value={values.currency}
        error={values.currency === base ? t('money.rates.otherThanBase') : undefined}
        onChange={(code) => set({ currency: code })}
      />
      <TextField
        label={t('money.rates.rate', { currency, per })}
        autoFocus
        keyboardType="decimal-pad"
        suffix={currency}
        placeholder={found ? rateText(rate, format) : undefined}
        value={values.rate}
        error={save.errors.rate}
        onChangeText={(text) => set({ rate: text })}
        onSubmitEditing={submit}
      />
      <DateField
        label={t('money.rates.from')}
        hint={t('money.rates.holds')}
        value={values.day}
        max={today}
        error={save.errors.day}
        onChange={(day) => set({ day })}
      />
    </FormScreen>
  );
}
