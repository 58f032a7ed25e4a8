import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { setSavedFor } from '@/data/areas/money/ahead/large-bills';
import type { Outlook } from '@/data/areas/money/ahead/outlook';
import type { Goal } from '@/data/areas/money/goals/queries';
import { titleOf } from '@/data/areas/money/repeats/views';
import { type Minor, type Money, sumOf } from '@/domain/money/amount';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { ListRow, SwitchRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';
import { space, TARGET, type Tone } from '@/ui/theme/tokens';

import { useAction } from '../../shared/use-action';

/** The sheet lists them all. */
const BILLS_SHOWN = 3;

interface ProgressProps {
  title: string;
  saved: Minor;
  target: Money;
  tone: Tone;
  href: Href;
  testID?: string;
}

function Progress({ title, saved, target, tone, href, testID }: ProgressProps): ReactNode {
  const { t, format } = useText();
  const whole = (amount: Minor): string => format.money(amount, target.currency, { whole: true });
  return (
    <Touchable testID={testID} style={styles.progress} onPress={() => router.push(href)}>
      <Row wrap justify="space-between">
        <Text>{title}</Text>
        <Text variant="caption" tabular>
          {t('worth.goals.savedOf', { saved: whole(saved), target: whole(target.amount) })}
        </Text>
      </Row>
      <ProgressBar value={saved / target.amount} tone={tone} />
    </Touchable>
  );
}

function LargeBillsSheet({
  outlook,
  onClose,
}: {
  outlook: Outlook;
  onClose: () => void;
}): ReactNode {
  const { t, format } = useText();
  const { currency } = outlook.total;
  const choose = useAction(setSavedFor);
  return (
    <Sheet title={t('ahead.large.title')} onClose={onClose}>
      <Text tone="muted">{t('ahead.large.how')}</Text>
      {outlook.largeBills.map(({ id, terms, amount, dueDay, isSavedFor, monthly }) => (
        <SwitchRow
          key={id}
          title={titleOf(terms, outlook)}
          subtitle={joinParts(format.money(amount, currency), format.day(dueDay))}
          figure={monthly > 0 ? format.money(monthly, currency) : undefined}
          value={isSavedFor}
          onChange={(isOn) => void choose.run(terms.id, isOn)}
        />
      ))}
    </Sheet>
  );
}

/** Large bills and goals, each with how far it has come. */
export function SavingFor({ outlook, goals }: { outlook: Outlook; goals: Goal[] }): ReactNode {
  const { t, format } = useText();
  const { largeBills, total } = outlook;
  const [isChoosing, setChoosing] = useState(false);
  const monthly = sumOf(largeBills.map((bill) => bill.monthly));
  const amount = format.money(monthly, total.currency);
  return (
    <Card rows testID="saving-for">
      {largeBills.length > 0 && (
        <ListRow
          icon="piggy-bank"
          tone="money"
          title={monthly > 0 ? t('ahead.large.putAside', { amount }) : t('ahead.large.title')}
          subtitle={monthly > 0 ? t('ahead.large.forThem') : t('ahead.large.nothingNow')}
          chevron
          onPress={() => setChoosing(true)}
        />
      )}
      {largeBills
        .filter(({ saved }) => saved > 0)
        .slice(0, BILLS_SHOWN)
        .map((bill) => (
          <Progress
            key={bill.id}
            title={`${titleOf(bill.terms, outlook)}, ${format.day(bill.dueDay, 'short')}`}
            saved={bill.saved}
            target={{ amount: bill.amount, currency: total.currency }}
            tone="blue"
            href={{ pathname: '/repeat-form', params: { id: bill.terms.id } }}
          />
        ))}
      {goals.map(({ id, name, saved, target, currency, color }) => (
        <Progress
          key={id}
          testID="goal-progress"
          title={name}
          saved={saved}
          target={{ amount: target, currency }}
          tone={color}
          href={{ pathname: '/goal', params: { id } }}
        />
      ))}
      {isChoosing && <LargeBillsSheet outlook={outlook} onClose={() => setChoosing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6, justifyContent: 'center', minHeight: TARGET, paddingVertical: space.sm },
});
