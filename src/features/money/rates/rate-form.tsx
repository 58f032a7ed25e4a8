import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { editManualRate, type ManualRate, setManualRate } from '@/data/areas/rates/manual';
import { knownRate } from '@/data/areas/rates/overview';
import { useAppContext, useLive, useStore } from '@/data/engine/live/live';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { type Currency, isCurrency } from '@/domain/money/currency';
import { type PairRate, RATE_BASE } from '@/domain/money/rates/rates';
import { isFarFrom, parseRate } from '@/domain/money/rates/typed-rate';
import { useText } from '@/i18n';
import { TextField } from '@/ui/controls/text-field';
import { Card } from '@/ui/layout/card';
import { SwitchRow } from '@/ui/layout/list-row';
import { confirm } from '@/ui/overlays/overlays';
import { CurrencyField } from '@/ui/pickers/currency-picker';
import { DateField } from '@/ui/pickers/date-picker';

import { FormScreen } from '../../shared/form-screen';
import { GoneScreen } from '../../shared/gone-screen';
import { useAction } from '../../shared/use-action';
import { useDraft } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { asQuoted, equationWords, rateText } from './equation';

type Pair = Pick<PairRate, 'per' | 'currency'>;
type Start = Omit<PairRate, 'rate'> & { id?: string; rate?: number };

/** The base currency and another, the way round that people quote them. */
async function pairWith(db: Reader, other: Currency): Promise<Pair> {
  const pair = { per: db.settings.baseCurrency, currency: other };
  const { per, currency } = asQuoted({ ...pair, rate: (await knownRate(db, pair, db.today)) ?? 1 });
  return { per, currency };
}

async function startOf(db: Reader, id: string | undefined, asked: string): Promise<Start | null> {
  if (id) {
    const row = await db.find('manual_rates', id);
    return row && { ...row, per: row.per ?? RATE_BASE, rate: Number(row.rate) };
  }
  const usual = db.settings.baseCurrency === RATE_BASE ? 'EUR' : RATE_BASE;
  return {
    ...(await pairWith(db, isCurrency(asked) ? asked : usual)),
    day: db.today,
    pinned: false,
  };
}

function saveRate(
  change: Change,
  id: string | undefined,
  whole: ManualRate,
  edits: Partial<ManualRate>,
): Promise<void> {
  return id ? editManualRate(change, id, edits) : setManualRate(change, whole);
}

function RateForm({ start }: { start: Start }): ReactNode {
  const text = useText();
  const { t, format } = text;
  const store = useStore();
  const { today, settings } = useAppContext();
  const base = settings.baseCurrency;
  const { values, touched, set, leave } = useDraft({
    per: start.per,
    currency: start.currency,
    rate: start.rate ? rateText(start.rate, format) : '',
    day: start.day,
    pinned: start.pinned,
  });
  const { per, currency, day } = values;
  const save = useAction(saveRate, {
    message: t('common.saved'),
    undo: true,
    onSaved: () => leave('/rates'),
  });
  const known = useLive(knownRate, { per, currency }, day);
  const parsed = parseRate(values.rate, format.marks, known ?? undefined);
  const wordsOf = (rate: number): string => equationWords(text, { per, currency, rate });

  async function submit(): Promise<void> {
    if (!parsed.ok) {
      save.setProblems({ rate: parsed.problem });
      return;
    }
    const rate = parsed.value;
    const isMeant =
      !known ||
      !touched.rate ||
      !isFarFrom(known, rate) ||
      (await confirm({
        title: t('money.rates.farTitle', { rate: wordsOf(rate) }),
        message: t('money.rates.farText', { rate: wordsOf(known) }),
        confirmLabel: t('money.rates.useMine'),
      }));
    if (isMeant) {
      const { rate: typed, ...edits } = touched;
      await save.run(start.id, { ...values, rate }, typed ? { ...edits, rate } : edits);
    }
  }

  return (
    <FormScreen
      title={t('money.rates.set')}
      accent="money"
      onSave={submit}
      error={save.errors.form}
    >
      {!start.id && (
        <CurrencyField
          label={t('common.currency')}
          value={per === base ? currency : per}
          error={per === currency ? t('money.rates.otherThanBase') : undefined}
          onChange={async (code) => set(await store.read(pairWith, code))}
        />
      )}
      <TextField
        label={t('money.rates.rate', { currency, per })}
        autoFocus={!start.id}
        keyboardType="decimal-pad"
        suffix={currency}
        placeholder={known ? rateText(known, format) : undefined}
        hint={parsed.ok ? wordsOf(parsed.value) : undefined}
        value={values.rate}
        error={save.errors.rate}
        onChangeText={(rate) => set({ rate })}
        onSubmitEditing={submit}
      />
      <DateField
        label={t('money.rates.from')}
        value={day}
        max={today}
        error={save.errors.day}
        onChange={(chosen) => set({ day: chosen })}
      />
      <Card rows>
        <SwitchRow
          title={t('money.rates.pin')}
          subtitle={t(values.pinned ? 'money.rates.pinHolds' : 'money.rates.holds')}
          value={values.pinned}
          onChange={(pinned) => set({ pinned })}
        />
      </Card>
    </FormScreen>
  );
}

/** Sets a rate between the base currency and `currency` or, given an `id`, edits one. */
export function RateFormScreen(): ReactNode {
  const { id, currency = '' } = useLocalSearchParams<{ id?: string; currency?: string }>();
  const start = useSnapshot(startOf, id, currency);
  return start ? <RateForm start={start} /> : <GoneScreen kind="money" loading={start !== null} />;
}
