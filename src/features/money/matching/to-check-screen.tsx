import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Account, listAccounts } from '@/data/areas/money/lists';
import { answerDoubt, type Doubt, doubtsToCheck } from '@/data/areas/money/matching/doubts';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { space, TARGET } from '@/ui/theme/tokens';

import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { useSteadyRows } from '../../shared/use-steady-rows';
import { PaymentRow } from './sighting-row';

type Answered = Doubt & { isSame?: boolean };

interface DoubtCardProps {
  doubt: Doubt;
  accounts: Account[];
  /** Undefined until it is answered. */
  isSame: boolean | undefined;
  onAnswer: (isSame: boolean) => void;
}

function DoubtCard({ doubt, accounts, isSame, onAnswer }: DoubtCardProps): ReactNode {
  const { t } = useText();
  return (
    <Card testID="doubt" gap={space.xs}>
      <PaymentRow payment={doubt.second} accounts={accounts} />
      <PaymentRow payment={doubt.first} accounts={accounts} />
      <Row wrap style={styles.answers}>
        {isSame === undefined ? (
          <>
            <Button
              small
              variant="tinted"
              label={t('matching.list.same')}
              onPress={() => onAnswer(true)}
              style={styles.answer}
            />
            <Button
              small
              variant="secondary"
              label={t('matching.list.different')}
              onPress={() => onAnswer(false)}
              style={styles.answer}
            />
          </>
        ) : (
          <Text variant="strong" tone="accent">
            {t(isSame ? 'matching.list.joined' : 'matching.list.keptApart')}
          </Text>
        )}
      </Row>
    </Card>
  );
}

export function ToCheckScreen(): ReactNode {
  const { t } = useText();
  const doubts = useLive(doubtsToCheck);
  const accounts = useLive(listAccounts) ?? [];
  const { rows, hold, heldAs, hasLeft } = useSteadyRows<Answered>(doubts ?? [], ({ id }) => id);
  const answer = useAction(answerDoubt, {
    message: (_, __, isSame) => t(isSame ? 'matching.list.joined' : 'matching.list.keptApart'),
    undo: true,
  });
  return (
    <Screen title={t('matching.list.title')} accent="money" onBack={() => goBack('/money')}>
      {rows.length > 0 && <Text tone="muted">{t('matching.list.hint')}</Text>}
      {rows.map((doubt) => (
        <DoubtCard
          key={doubt.id}
          doubt={doubt}
          accounts={accounts}
          isSame={hasLeft(doubt) ? heldAs(doubt)?.isSame : undefined}
          onAnswer={(isSame) => {
            hold({ ...doubt, isSame });
            void answer.run(doubt.id, isSame);
          }}
        />
      ))}
      {doubts && rows.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('matching.list.emptyTitle')}
          text={t('matching.list.emptyText')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ answers: { minHeight: TARGET }, answer: { flexGrow: 1 } });
