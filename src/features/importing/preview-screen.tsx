import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { listAccounts } from '@/data/areas/money/lists';
import {
  type Choices,
  NO_CHOICES,
  NO_ROW_CHOICES,
  type Prepared,
} from '@/data/transfer/importing/preview';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Button } from '@/ui/controls/button';
import { ChipTabs } from '@/ui/controls/chip';
import { CardSlice, List } from '@/ui/layout/list';
import { Screen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';

import { useDiscardGuard } from '../shared/use-draft';
import { useSnapshot } from '../shared/use-snapshot';
import { BalanceCards } from './balance-cards';
import { DeletedRow, MovedRow, OfferRow } from './choice-rows';
import { PlanNotices } from './plan-notices';
import { listsOf, type Tab, TABS } from './preview-lists';
import { FreshRow, SkippedRow } from './preview-rows';
import { QuestionCard } from './question-card';
import { nameProblem, TargetCard } from './target-fields';
import type { Preview, Previewing } from './use-preview';
import { counted, countOf } from './wording';

interface PreviewProps extends Previewing {
  preview: Preview;
  onSave: (prepared: Prepared) => void;
}

export function PreviewScreen(props: PreviewProps): ReactNode {
  const { preview, choices, isBusy, choose, changeTarget, close, onSave } = props;
  const { prepared, plan } = preview;
  const { reading } = prepared;
  const wording = useText();
  const { t } = wording;
  const accounts = useSnapshot(listAccounts) ?? [];
  useDiscardGuard(choices !== NO_CHOICES);
  const [wantedTab, setTab] = useState<Tab | null>(null);

  const lists = useMemo(() => listsOf(reading, plan), [reading, plan]);
  const money = plan.area === 'money' ? plan : null;
  const tabs = TABS.filter((name) => lists[name].length > 0);
  const tab = wantedTab && tabs.includes(wantedTab) ? wantedTab : (tabs[0] ?? 'fresh');
  const shown: unknown[] = lists[tab];

  const targets = prepared.targets.map(
    (target) => choices.targets?.find(({ label }) => label === target.label) ?? target,
  );
  const isOpen =
    prepared.open.some((topic) => !choices.answers[topic]) ||
    money?.overlaps.some(
      ({ stated, sameDay }) => sameDay.length > 0 && choices.cameAfter?.[stated.id] === undefined,
    ) ||
    targets.some((target) => target.isOpen || nameProblem(target, targets, accounts));
  const hasMatches = money !== null && money.offers.length > 0;
  const hasBalance = !choices.withoutClosing && money?.closings.some(({ isKnown }) => !isKnown);
  const isRevised = Boolean(money?.revision.outdated.length);
  const hasWork =
    plan.fresh.length > 0 ||
    isRevised ||
    hasMatches ||
    hasBalance ||
    Boolean(money?.budgets.length);
  const canSave = !isOpen && hasWork;

  // A tap on Import waits for the plan of the choices that it was made on. A later choice withdraws it.
  const [confirmed, setConfirmed] = useState<Choices | null>(null);
  const isDue = confirmed === choices && !isBusy && canSave;
  const save = useEffectEvent(() => onSave({ ...prepared, targets }));
  useEffect(() => {
    if (isDue) {
      save();
    }
  }, [isDue]);

  function saveLabel(): string {
    if (!canSave) {
      return t(isOpen ? 'importing.preview.answerFirst' : 'importing.preview.nothing');
    }
    if (isRevised && plan.fresh.length === 0) {
      return t('importing.preview.saveChanges');
    }
    return plan.fresh.length > 0
      ? t('importing.preview.save', { what: countOf(wording, plan.area, plan.fresh.length) })
      : t(
          `importing.preview.${hasMatches ? 'saveMatches' : hasBalance ? 'saveBalance' : 'saveBudgets'}`,
        );
  }

  function rowAt(at: number): ReactNode {
    if (tab === 'fresh') {
      return <FreshRow plan={plan} index={at} />;
    }
    if (tab === 'skipped' || tab === 'replaced' || tab === 'changed') {
      const skipped = lists[tab][at];
      return skipped && <SkippedRow skipped={skipped} />;
    }
    const choosing = { choices, choose, accountNames: money?.accountNames ?? new Map() };
    if (tab === 'deleted') {
      const planned = lists.deleted[at];
      return planned && <DeletedRow {...choosing} planned={planned} />;
    }
    if (tab === 'moved') {
      const unclaimed = lists.moved[at];
      return unclaimed && <MovedRow {...choosing} unclaimed={unclaimed} />;
    }
    const offer = lists[tab][at];
    return offer && <OfferRow {...choosing} offer={offer} />;
  }

  const header = (
    <Column gap={space.md} style={styles.header}>
      <TargetCard targets={targets} accounts={accounts} onChange={changeTarget} />
      {reading.questions.map((question) => (
        <QuestionCard
          key={question.topic}
          question={question}
          answers={{ ...reading.used, ...choices.answers }}
          isOpen={prepared.open.includes(question.topic) && !choices.answers[question.topic]}
          onAnswer={(answer) =>
            choose({ answers: { ...choices.answers, ...answer }, ...NO_ROW_CHOICES })
          }
        />
      ))}
      {money && <BalanceCards plan={money} choices={choices} choose={choose} />}
      <PlanNotices plan={plan} lists={lists} shownTab={tab} onReview={setTab} />
      {tabs.length > 0 && (
        <ChipTabs
          label={t('importing.preview.lists')}
          options={tabs.map((value) => ({
            value,
            label: t(`importing.preview.${value}`, counted(wording, lists[value].length)),
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
    </Column>
  );
  return (
    <Screen
      title={t('importing.title')}
      eyebrow={prepared.fileName}
      accent={plan.area}
      scroll={false}
      onBack={close}
      footer={
        <Button
          label={saveLabel()}
          variant={canSave ? 'primary' : 'secondary'}
          busy={isBusy && confirmed === choices}
          disabled={!canSave && !isBusy}
          onPress={() => setConfirmed(choices)}
        />
      }
    >
      <List
        data={shown}
        ListHeaderComponent={header}
        renderItem={({ index }) => (
          <CardSlice first={index === 0} last={index === shown.length - 1}>
            {rowAt(index)}
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
