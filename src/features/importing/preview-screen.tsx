import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { listAccounts } from '@/data/areas/money/lists';
import { NO_CHOICES, type Prepared } from '@/data/transfer/importing/preview';
import type { SkipReason } from '@/domain/importing/reading';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Button } from '@/ui/controls/button';
import { ChipTabs } from '@/ui/controls/chip';
import { CardSlice, List } from '@/ui/layout/list';
import { Screen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';

import { useDiscardGuard } from '../shared/use-draft';
import { useSnapshot } from '../shared/use-snapshot';
import { PlanNotices } from './plan-notices';
import { FreshRow, OfferRow, SkippedRow } from './preview-rows';
import { QuestionCard } from './question-card';
import { nameProblem, TargetCard } from './target-fields';
import type { Preview, Previewing } from './use-preview';
import { counted, countOf } from './wording';

const TABS = ['fresh', 'matches', 'transfers', 'skipped', 'changed'] as const;
/** These rows are imported, though not quite as they were. */
const CHANGES: SkipReason[] = ['dueInNote', 'scheduleChanged', 'limitHabit'];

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
  const [wantedTab, setTab] = useState<(typeof TABS)[number]>('fresh');

  const lists = useMemo(() => {
    const noted = reading.skipped.concat(plan.area === 'money' ? plan.skipped : []);
    return {
      fresh: plan.fresh,
      matches: plan.area === 'money' ? plan.matches : [],
      transfers: plan.area === 'money' ? plan.transfers : [],
      skipped: noted.filter(({ reason }) => !CHANGES.includes(reason)),
      changed: noted.filter(({ reason }) => CHANGES.includes(reason)),
    };
  }, [reading, plan]);
  const tabs = TABS.filter((name) => lists[name].length > 0);
  const tab = tabs.includes(wantedTab) ? wantedTab : (tabs[0] ?? 'fresh');
  const shown: unknown[] = lists[tab];

  const targets = prepared.targets.map(
    (target) => choices.targets?.find(({ label }) => label === target.label) ?? target,
  );
  const isOpen =
    prepared.open.length > 0 ||
    targets.some((target) => target.isOpen || nameProblem(target, targets, accounts));
  const hasWork = plan.fresh.length > 0 || lists.matches.some(({ stored }) => stored.key === '');

  function saveLabel(): string {
    if (isOpen || !hasWork) {
      return t(isOpen ? 'importing.preview.answerFirst' : 'importing.preview.nothing');
    }
    return plan.fresh.length > 0
      ? t('importing.preview.save', { what: countOf(wording, plan.area, plan.fresh.length) })
      : t('importing.preview.saveMatches');
  }

  function rowAt(at: number): ReactNode {
    if (tab === 'fresh') {
      return <FreshRow plan={plan} index={at} />;
    }
    if (tab === 'skipped' || tab === 'changed') {
      const skipped = lists[tab][at];
      return skipped && <SkippedRow skipped={skipped} />;
    }
    const offer = lists[tab][at];
    const index = offer?.planned.index ?? -1;
    const others = choices.separate.filter((other) => other !== index);
    return (
      offer &&
      plan.area === 'money' && (
        <OfferRow
          offer={offer}
          storedNotes={plan.storedNotes}
          isAccepted={!choices.separate.includes(index)}
          onChange={(isAccepted) => choose({ separate: isAccepted ? others : [...others, index] })}
        />
      )
    );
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
            choose({ answers: { ...choices.answers, ...answer }, separate: [] })
          }
        />
      ))}
      <PlanNotices plan={plan} shownTab={tab} onReview={setTab} />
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
          variant={isOpen || !hasWork ? 'secondary' : 'primary'}
          busy={isBusy}
          disabled={isOpen || !hasWork}
          onPress={() => onSave({ ...prepared, targets })}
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
