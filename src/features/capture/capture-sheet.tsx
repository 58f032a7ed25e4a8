import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { moneyInputOf } from '@/data/areas/capture/money-input';
import { type CaptureRecords, captureRecords } from '@/data/areas/capture/records';
import { saveCapture } from '@/data/areas/capture/save';
import { voiceCapturesLeft } from '@/data/areas/capture/voice-limit';
import { useLive } from '@/data/engine/live/live';
import { MAX_LINE_LENGTH } from '@/domain/capture/entries';
import type { Edit, PreviewItem } from '@/domain/capture/preview';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Notice } from '@/ui/layout/notice';
import { Sheet } from '@/ui/overlays/sheet';
import { Accent } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { useLatest } from '@/ui/use-latest';

import { goBack, openPaywall } from '../shared/navigation';
import { type FieldErrors, useAction } from '../shared/use-action';
import { useDiscardGuard } from '../shared/use-draft';
import { useExamplePrices } from '../shared/use-example-prices';
import { Answer } from './answers/answer';
import { EntryCard } from './entry-card';
import { Examples } from './examples';
import { LineField } from './line-field';
import { MessageList } from './message-list';
import { MessageNotices } from './message-notices';
import { Offers } from './offers';
import { SheetActions, type Stage } from './sheet-actions';
import { SheetTop } from './sheet-top';
import { SpeechNotice } from './speech-notice';
import { Transcript } from './transcript';
import { useListening } from './use-listening';
import { usePreview } from './use-preview';
import { useSaid } from './use-said';

function errorsOf(errors: FieldErrors, position: number): FieldErrors {
  const own = Object.entries(errors).filter(([field]) => field.startsWith(`${position}.`));
  return Object.fromEntries(own.map(([field, error]) => [field.replace(/^\d+\./, ''), error]));
}

function Capture({
  records,
  voiceLeft,
}: {
  records: CaptureRecords;
  voiceLeft: number | null;
}): ReactNode {
  const { t, format } = useText();
  const prices = useExamplePrices();
  const { listen } = useLocalSearchParams<{ listen?: string }>();
  const [opened, setOpened] = useState<number | null>(null);
  const [helping, setHelping] = useState(false);
  const [waitsToListen, setWaitsToListen] = useState(listen === '1');

  const save = useAction(saveCapture, {
    message: (count) => t('capture.saved', { count }),
    undo: true,
  });
  const said = useSaid(() => {
    setHelping(false);
    setOpened(null);
    save.setProblems({});
  });
  const { text, spoken, finished } = said;
  const preview = usePreview(text, said.saidAt, records);
  const {
    context,
    place,
    reading,
    items,
    correct,
    restore,
    takeAs,
    addedBefore,
    assigned,
    assign,
  } = preview;
  const leave = useDiscardGuard(
    text.trim() !== '' && (items.length > 0 || !(reading.question ?? reading.pasted)),
  );

  const hints = [
    ...records.habits,
    ...records.accounts,
    ...records.categories,
    ...records.projects,
    ...records.goals,
    ...records.people,
  ];
  const listening = useListening(
    hints.map(({ name }) => name),
    said.hear,
  );
  const speak = useLatest(() => {
    setWaitsToListen(false);
    said.beginHearing(listening.problem !== null);
    return voiceLeft === 0 ? openPaywall('voicePerDay') : listening.start();
  });
  useEffect(() => (listen === '1' ? speak() : undefined), [listen, speak]);

  async function confirm(): Promise<void> {
    const entries = items.map(({ entry }) => entry);
    const outcome = await save.run({
      entries,
      source: spoken ? 'voice' : 'manual',
      marks: format.marks,
    });
    if (outcome.ok) {
      leave();
    } else if (outcome.refusal.kind === 'invalid') {
      const [field = ''] = Object.keys(outcome.refusal.problems);
      // The question of the currency stands on the card itself.
      setOpened(
        field.endsWith('.currency') ? null : (items[Number.parseInt(field, 10)]?.position ?? null),
      );
    }
  }

  function apply(item: PreviewItem, change: Edit): void {
    correct(item, change);
    save.setProblems({});
  }

  function edit(): void {
    listening.cancel();
    said.setFinished(false);
  }

  const inputs = items.map(({ entry }) =>
    'toAccountId' in entry ? moneyInputOf(entry, format.marks) : null,
  );
  const isListening = waitsToListen || listening.phase !== 'idle';
  const { pasted, tooLong: max } = reading;
  const understood = reading.entries.length > 0;
  const isAnswered = Boolean(reading.question ?? pasted);
  const removed = reading.entries.length - items.length - addedBefore;
  const stage: Stage = isListening ? 'listening' : finished && understood ? 'review' : 'typing';
  const unclear =
    finished && !understood && !isAnswered && text.trim() !== ''
      ? t(spoken ? 'capture.notUnderstood' : 'capture.typedNotUnderstood')
      : undefined;
  const showsSkipped = stage !== 'listening' && reading.skipped.length > 0;
  // In a long preview the entry at fault may be out of sight.
  const refused = Number.parseInt(Object.keys(save.errors)[0] ?? '', 10);
  const close = (): void => {
    listening.cancel();
    goBack();
  };
  const cardOf = (item: PreviewItem, position: number): ReactNode => (
    <EntryCard
      key={item.position}
      entry={item.entry}
      records={records}
      earlier={inputs.slice(0, position).flatMap((input) => input ?? [])}
      errors={errorsOf(save.errors, position)}
      open={opened === item.position}
      mayBeMisheard={spoken && stage === 'review' && !item.corrected.includes('amount')}
      otherKinds={
        <Offers
          text={reading.sources[item.position] ?? ''}
          context={context}
          insteadOf={item.entry}
          onPick={(_, instead) => apply(item, { instead })}
        />
      }
      onToggle={() => setOpened(opened === item.position ? null : item.position)}
      onChange={(edited) => apply(item, { edited })}
      onRemove={() => apply(item, 'removed')}
    />
  );
  return (
    <Sheet
      title={t('capture.title')}
      hideTitle
      onClose={close}
      footer={
        (stage !== 'typing' || items.length > 0) && (
          <SheetActions
            stage={stage}
            canConfirm={items.length > 0}
            voiceLeft={spoken || isListening ? voiceLeft : null}
            problem={refused >= 0 ? t('capture.needsFix', { position: refused + 1 }) : undefined}
            onEdit={edit}
            onStop={listening.stop}
            onConfirm={confirm}
          />
        )
      }
      header={
        <>
          <SheetTop
            heard={spoken || listening.phase === 'listening'}
            onHelp={() => setHelping(!helping)}
            onClose={close}
          />
          {stage === 'typing' && (
            <LineField
              placeholder={t(place ? `shell.example.${place.area}` : 'capture.placeholder', prices)}
              value={text}
              error={
                max
                  ? t(max > MAX_LINE_LENGTH ? 'capture.messages.tooLong' : 'capture.tooLong', {
                      max: format.number(max),
                    })
                  : unclear
              }
              onChangeText={said.type}
              onSubmit={() => {
                listening.cancel();
                said.setFinished(true);
              }}
              onSpeak={speak}
            />
          )}
        </>
      }
    >
      {stage !== 'typing' && !pasted && (
        <Transcript
          text={
            text || t(listening.phase === 'listening' ? 'capture.listening' : 'capture.starting')
          }
          marks={reading.marks}
          muted={text === ''}
        />
      )}
      {listening.problem && (
        <SpeechNotice
          key={listening.problem}
          problem={listening.problem}
          locales={listening.locales}
          onRetry={speak}
        />
      )}
      {reading.question && !isListening && <Answer question={reading.question} records={records} />}
      {pasted && items.length > 1 ? (
        <MessageList
          items={items}
          records={records}
          assigned={assigned.map(({ digits }) => digits)}
          opened={opened}
          renderCard={cardOf}
          onAssign={(digits, accountId) => assign({ digits, accountId })}
        />
      ) : (
        items.length > 0 && (
          <Column gap={space.md} aria-live="polite">
            {items.map(cardOf)}
          </Column>
        )
      )}
      {pasted && (
        <MessageNotices
          notices={pasted.notices}
          added={addedBefore}
          fees={preview.fees}
          onAddFees={preview.addFees}
        />
      )}
      {removed > 0 && (
        <Notice
          text={t('capture.removed', { count: removed })}
          action={{ label: t('capture.restore'), onPress: restore }}
        />
      )}
      {showsSkipped && (
        <Notice
          tone="warning"
          text={t('capture.skipped', { words: reading.skipped.join(' … ') })}
        />
      )}
      {unclear && !isListening && (
        <Offers
          text={text}
          context={context}
          onPick={(kind) => {
            takeAs(kind);
            setOpened(kind === 'expense' ? 0 : null);
          }}
        />
      )}
      {(helping || (stage === 'typing' && !understood && !isAnswered && !listening.problem)) && (
        <Examples
          context={context}
          all={helping}
          area={place?.area}
          onPick={(line) => {
            listening.cancel();
            said.pickExample(line);
          }}
        />
      )}
    </Sheet>
  );
}

export function CaptureSheet(): ReactNode {
  const records = useLive(captureRecords);
  const voiceLeft = useLive(voiceCapturesLeft);
  return (
    <Accent value="xp">
      {records && voiceLeft !== undefined && <Capture records={records} voiceLeft={voiceLeft} />}
    </Accent>
  );
}
