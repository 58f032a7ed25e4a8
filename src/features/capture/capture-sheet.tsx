import { useLocalSearchParams } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { moneyInputOf } from '@/data/areas/capture/money-input';
import { type CaptureRecords, captureRecords } from '@/data/areas/capture/records';
import { saveCapture } from '@/data/areas/capture/save';
import { voiceCapturesLeft } from '@/data/areas/capture/voice-limit';
import { useLive } from '@/data/engine/live/live';
import { MAX_LINE_LENGTH } from '@/domain/capture/entries';
import type { Edit, PreviewItem } from '@/domain/capture/preview';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { IconButton } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { Notice } from '@/ui/layout/notice';
import { Sheet } from '@/ui/overlays/sheet';
import { Accent } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { useLatest } from '@/ui/use-latest';

import { AffordAnswer } from '../money';
import { goBack, openPaywall } from '../shared/navigation';
import { type FieldErrors, useAction } from '../shared/use-action';
import { useDiscardGuard } from '../shared/use-draft';
import { useExamplePrices } from '../shared/use-example-prices';
import { EntryCard } from './entry-card';
import { Examples } from './examples';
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
  const { context, reading, items, correct, restore, takeAs } = usePreview(
    text,
    said.saidAt,
    records,
  );
  const leave = useDiscardGuard(text.trim() !== '');

  const hints = [
    ...records.habits,
    ...records.accounts,
    ...records.categories,
    ...records.projects,
    ...records.goals,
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
  const understood = reading.entries.length > 0;
  const stage: Stage = isListening ? 'listening' : finished && understood ? 'review' : 'typing';
  const unclear =
    finished && !understood && !reading.afford && text.trim() !== ''
      ? t(spoken ? 'capture.notUnderstood' : 'capture.typedNotUnderstood')
      : undefined;
  const showsSkipped = stage !== 'listening' && reading.skipped.length > 0;
  // In a long preview the entry at fault may be out of sight.
  const refused = Number.parseInt(Object.keys(save.errors)[0] ?? '', 10);
  const close = (): void => {
    listening.cancel();
    goBack();
  };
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
            <TextField
              autoFocus
              hideLabel
              label={t('capture.field')}
              placeholder={t('capture.placeholder', prices)}
              value={text}
              error={reading.tooLong ? t('capture.tooLong', { max: MAX_LINE_LENGTH }) : unclear}
              returnKeyType="done"
              submitBehavior="submit"
              blurOnSubmit={false}
              autoComplete="off"
              onChangeText={said.type}
              onSubmitEditing={() => {
                listening.cancel();
                said.setFinished(true);
              }}
              suffix={
                <IconButton
                  icon={Mic}
                  variant="ghost"
                  tone="xp"
                  label={t('capture.speak')}
                  onPress={speak}
                  style={styles.mic}
                />
              }
            />
          )}
        </>
      }
    >
      {stage !== 'typing' && (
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
      {reading.afford && !isListening && <AffordAnswer {...reading.afford} />}
      {items.length > 0 && (
        <Column gap={space.md} aria-live="polite">
          {items.map((item, position) => (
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
          ))}
        </Column>
      )}
      {items.length < reading.entries.length && (
        <Notice
          text={t('capture.removed', { count: reading.entries.length - items.length })}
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
      {(helping ||
        (stage === 'typing' && !understood && !reading.afford && !listening.problem)) && (
        <Examples
          context={context}
          all={helping}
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

const styles = StyleSheet.create({ mic: { marginRight: -space.md } });
