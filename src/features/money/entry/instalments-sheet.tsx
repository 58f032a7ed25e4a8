import { type ReactNode, useState } from 'react';

import { statedDebt } from '@/data/areas/money/instalments/views';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { addDays, addMonths, type Day } from '@/domain/calendar/days';
import type { Minor } from '@/domain/money/amount';
import { type QuoteText, quoteOf, readQuoteText } from '@/domain/money/instalments/quote';
import { countLeft } from '@/domain/money/instalments/terms';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { TextField } from '@/ui/controls/text-field';
import { SwitchRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';
import { DateField } from '@/ui/pickers/date-picker';
import { space } from '@/ui/theme/tokens';

import { AmountField } from '../../shared/amount-field';
import { instalmentWords } from '../../shared/instalment-words';
import type { TransactionForm } from './use-entry';

const USUAL_COUNTS = ['3', '6', '12', '18', '24'];

interface InstalmentsSheetProps {
  entry: TransactionForm;
  isNew: boolean;
  onClose: () => void;
}

/** Turns a price and its terms into the draft's amount, which is all that is left to pay. */
export function InstalmentsSheet({ entry, isNew, onClose }: InstalmentsSheetProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const { amount, currency, instalments, day, accountId } = entry.input;
  const textOf = (value: Minor | null): string =>
    value ? format.amountInput(value, currency) : '';
  const was = instalments && quoteOf({ amount, instalments });
  const start: QuoteText = {
    price: textOf(was?.price ?? amount),
    each: textOf(was?.each ?? null),
    count: String(was?.count ?? 12),
    paid: was?.paid ? String(was.paid) : '',
  };
  const [text, setText] = useState(start);
  const [isTried, setTried] = useState(false);
  const reading = readQuoteText(text, currency, format.marks);
  const quoted = reading.ok ? reading.value : null;
  const { paid = 0, interest } = quoted?.instalments ?? {};
  const usualFirst = paid > 0 && day < today ? addMonths(day, paid) : day;
  const [firstOn = usualFirst, setFirstOn] = useState<Day | undefined>(instalments?.firstOn);
  const debt = useLive(statedDebt, accountId);
  const mayBeStated = isNew && paid > 0 && debt && debt.day <= day ? debt : null;
  const looksStated = debt?.currency === currency && debt.amount >= (quoted?.amount ?? 0);
  const [isStated = looksStated, setStated] = useState<boolean>();

  const field = (name: keyof QuoteText) => ({
    value: text[name],
    onChangeText: (value: string) => setText({ ...text, [name]: value }),
    error:
      isTried && !reading.ok && reading.field === name
        ? format.problem(reading.problem)
        : undefined,
  });

  function finish(): void {
    setTried(true);
    if (!quoted) {
      return;
    }
    // Dated before a stated balance, it explains that balance and does not add to it.
    const boughtOn = mayBeStated && isStated ? addDays(mayBeStated.day, -1) : day;
    entry.set({
      amount: textOf(quoted.amount),
      day: boughtOn,
      instalments: { ...quoted.instalments, ...(firstOn > boughtOn && { firstOn }) },
    });
    onClose();
  }

  function payAtOnce(): void {
    const price = was && was.paid === 0 ? was.price : amount;
    entry.set({ amount: textOf(price), instalments: null });
    onClose();
  }

  const footer = (
    <Column gap={space.sm}>
      {quoted && (
        <Column gap={0} aria-live="polite" testID="instalment-quote">
          <Text variant="strong" tabular>
            {`${instalmentWords(wording, { ...quoted, currency })} = ${format.money(quoted.amount, currency)}`}
          </Text>
          <Text variant="caption">
            {joinParts(
              interest
                ? t('instalments.interest', { amount: format.money(interest, currency) })
                : t('instalments.noInterest'),
              t('instalments.lastIn', {
                month: format.month(addMonths(firstOn, countLeft(quoted.instalments) - 1), 'year'),
              }),
            )}
          </Text>
        </Column>
      )}
      <Button label={t('common.done')} onPress={finish} />
    </Column>
  );
  return (
    <Sheet title={t('instalments.payIn')} onClose={onClose} footer={footer}>
      <AmountField label={t('instalments.price')} currency={currency} {...field('price')} />
      <Column gap={space.xs}>
        <TextField label={t('instalments.count')} keyboardType="number-pad" {...field('count')} />
        <Row wrap gap={6}>
          {USUAL_COUNTS.map((count) => (
            <Chip
              key={count}
              label={count}
              accessibilityLabel={t('instalments.many', { times: count })}
              selected={text.count === count}
              onPress={() => setText({ ...text, count })}
            />
          ))}
        </Row>
      </Column>
      <AmountField label={t('instalments.each')} currency={currency} {...field('each')} />
      {(isNew || start.paid !== '') && (
        <TextField
          label={t('instalments.paid')}
          keyboardType="number-pad"
          placeholder="0"
          {...field('paid')}
        />
      )}
      {mayBeStated && (
        <SwitchRow
          title={t('instalments.isStated', { day: format.day(mayBeStated.day, 'short') })}
          value={isStated}
          onChange={setStated}
        />
      )}
      <DateField
        label={t(paid > 0 ? 'instalments.nextOn' : 'instalments.firstOn')}
        value={firstOn}
        min={day}
        shortcuts="future"
        onChange={setFirstOn}
      />
      {instalments && (
        <Button
          small
          variant="ghost"
          tone="danger"
          label={t('instalments.remove')}
          onPress={payAtOnce}
        />
      )}
    </Sheet>
  );
}
