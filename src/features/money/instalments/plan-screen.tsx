import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { resumePlan } from '@/data/areas/money/instalments/actions';
import { type PlanDetail, planDetail } from '@/data/areas/money/instalments/views';
import { deleteTransactions } from '@/data/areas/money/ledger/transactions';
import { takeChargeApart } from '@/data/areas/money/matching/instalments';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { minor } from '@/domain/money/amount';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';
import { showMenu } from '@/ui/overlays/overlays';
import { space } from '@/ui/theme/tokens';

import { GoneScreen } from '../../shared/gone-screen';
import { instalmentWords, partWords } from '../../shared/instalment-words';
import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { MainFigure } from '../main-figure';
import { PagedRows } from '../paged-rows';
import { PayOffSheet } from './pay-off-sheet';
import { endingOf, planTitle } from './plan-row';

const FIRST_PARTS = 24;

const back = (): void => goBack('/instalments');
const openForm = (params: { id: string; opens?: string }): void =>
  router.push({ pathname: '/transaction-form', params });

function Summary({ plan }: { plan: PlanDetail }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const [isPayingOff, setPayingOff] = useState(false);
  const { id, card, left, refunded, saved, accountAmount, instalments } = plan;
  const money = (amount: number): string => format.money(minor(amount), card.currency);
  const { interest } = instalments;
  return (
    <Card leads="money" gap={space.sm}>
      <Text tone="muted">{left > 0 ? t('instalments.toCome') : endingOf(t, plan)}</Text>
      <MainFigure testID="plan-left" text={money(left)} />
      <ProgressBar value={1 + left / accountAmount} label={planTitle(t, plan)} />
      <Text variant="caption">
        {joinParts(
          instalmentWords(wording, plan),
          interest
            ? t('instalments.interest', { amount: format.money(interest, plan.currency) })
            : t('instalments.noInterest'),
          card.name,
          refunded > saved && t('money.entry.refunded', { amount: money(refunded - saved) }),
          saved > 0 && t('instalments.saved', { amount: money(saved) }),
        )}
      </Text>
      <Row wrap style={styles.buttons}>
        {left > 0 && (
          <Button
            small
            grow
            variant="tinted"
            label={t('instalments.payOff')}
            onPress={() => setPayingOff(true)}
          />
        )}
        {refunded < -accountAmount && (
          <Button
            small
            grow
            variant="secondary"
            label={t('money.types.refund')}
            onPress={() => openForm({ id, opens: 'refund' })}
          />
        )}
      </Row>
      {isPayingOff && <PayOffSheet plan={plan} onClose={() => setPayingOff(false)} />}
    </Card>
  );
}

function Parts({ plan }: { plan: PlanDetail }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  return (
    <Card rows title={t('instalments.title')}>
      <PagedRows items={plan.parts} atFirst={FIRST_PARTS}>
        {({ day, amount, number }) => (
          <ListRow
            key={`${day} ${number}`}
            testID="instalment"
            title={partWords(t, number, plan.instalments)}
            subtitle={joinParts(
              format.day(day, 'medium'),
              day <= today && t('instalments.charged'),
            )}
            value={format.money(amount, plan.card.currency)}
            {...(day <= today && { titleTone: 'muted', valueTone: 'muted' })}
          />
        )}
      </PagedRows>
    </Card>
  );
}

function Charges({ plan }: { plan: PlanDetail }): ReactNode {
  const { t, format } = useText();
  const part = useAction(takeChargeApart, {
    message: t('matching.sources.takenApart'),
    undo: true,
  });
  return (
    <Card rows title={t('instalments.charges')}>
      {plan.charges.map(({ id, note, day, amount, currency }) => {
        const title = note ?? t('matching.noNote');
        const item = {
          label: t('instalments.notOne'),
          icon: Unlink,
          onPress: () => void part.run(id),
        };
        return (
          <ListRow
            key={id}
            title={title}
            subtitle={format.day(day, 'medium')}
            value={format.money(amount, currency)}
            valueTone="muted"
            onPress={() => showMenu({ title, items: [item] })}
          />
        );
      })}
    </Card>
  );
}

export function PlanScreen(): ReactNode {
  const { t } = useText();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const plan = useLive(planDetail, id);
  const resume = useAction(resumePlan, { message: t('common.saved'), undo: true });
  const remove = useAction(deleteTransactions, {
    message: t('money.entry.deleted'),
    undo: true,
    onSaved: back,
  });
  if (!plan) {
    return <GoneScreen kind="money" loading={plan === undefined} />;
  }
  const title = planTitle(t, plan);
  const openMenu = (): void =>
    showMenu({
      title,
      items: [
        { label: t('common.edit'), icon: 'pencil', onPress: () => openForm({ id }) },
        plan.paidOffOn !== null && {
          label: t('instalments.resume'),
          icon: Undo,
          onPress: () => void resume.run(id),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => void remove.run([id]),
        },
      ],
    });
  const actions = <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />;
  return (
    <Screen title={title} accent="money" onBack={back} actions={actions}>
      <Summary plan={plan} />
      <Parts plan={plan} />
      {plan.charges.length > 0 && <Charges plan={plan} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { rowGap: space.sm } });
