import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { deleteManualRate } from '@/data/areas/rates/manual';
import { ratesOverview } from '@/data/areas/rates/overview';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { RATE_BASE } from '@/domain/money/rates/rates';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { currencyName } from '@/i18n/currency-names';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { useSteadyRows } from '../../shared/use-steady-rows';
import { asQuoted, equationWords } from './equation';

export function RatesScreen(): ReactNode {
  const text = useText();
  const { t, format, language } = text;
  const base = useAppContext().settings.baseCurrency;
  const { quotes = [], manual = [] } = useLive(ratesOverview) ?? {};
  const { rows, holdBriefly, hasLeft } = useSteadyRows(manual, ({ id }) => id);
  const remove = useAction(deleteManualRate, { message: t('money.rates.removed'), undo: true });
  return (
    <Screen
      title={t('money.rates.title')}
      accent="money"
      onBack={() => goBack('/accounts')}
      actions={
        <IconButton
          icon={Plus}
          variant="tinted"
          label={t('money.rates.set')}
          onPress={() => router.push('/rate-form')}
        />
      }
    >
      <Card rows>
        {quotes.map(({ currency, found }) => (
          <ListRow
            key={currency}
            title={
              found
                ? equationWords(text, asQuoted({ per: base, currency, rate: found.rate }))
                : t('money.rates.none')
            }
            subtitle={joinParts(currencyName(currency, language), found && format.day(found.day))}
            chevron
            onPress={() => router.push({ pathname: '/rate-form', params: { currency } })}
          />
        ))}
      </Card>
      {rows.length > 0 && (
        <>
          <SectionHeader title={t('money.rates.byHand')} />
          <Card rows>
            {rows.map((row) => {
              const { id, currency, per, day, rate, pinned } = row;
              const title = equationWords(text, {
                per: per ?? RATE_BASE,
                currency,
                rate: Number(rate),
              });
              const button = (
                <IconButton
                  icon={Trash}
                  variant="ghost"
                  label={t('money.rates.remove', { rate: title })}
                  disabled={hasLeft(row)}
                  onPress={() => {
                    holdBriefly(row);
                    void remove.run(id);
                  }}
                />
              );
              return (
                <ListRow
                  key={id}
                  title={title}
                  subtitle={joinParts(
                    t('money.filters.since', { day: format.day(day) }),
                    pinned && t('money.rates.pinned'),
                  )}
                  onPress={() => router.push({ pathname: '/rate-form', params: { id } })}
                  trailing={button}
                />
              );
            })}
          </Card>
        </>
      )}
      <Text variant="caption">{`${t('settings.about.ratesBody')} ${t('plans.ecb')}`}</Text>
    </Screen>
  );
}
