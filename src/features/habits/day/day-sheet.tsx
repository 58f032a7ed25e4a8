import { type ReactNode, useState } from 'react';

import { skipHabit, unskipHabit } from '@/data/areas/habits/breaks';
import { habitOn } from '@/data/areas/habits/details';
import { habitNote } from '@/data/areas/habits/notes';
import type { HabitStatus } from '@/data/areas/habits/queries';
import { setHabitTotal } from '@/data/areas/habits/ticks';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { MAX_LIMIT_TIMES, MAX_TIMES } from '@/domain/habits/schedule';
import { isMinutes } from '@/domain/habits/timer';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Stepper } from '@/ui/controls/stepper';
import { TextField } from '@/ui/controls/text-field';
import { Sheet } from '@/ui/overlays/sheet';
import { Accent } from '@/ui/theme/theme';

import { useAction } from '../../shared/use-action';
import { closeAsking } from '../../shared/use-draft';
import { useSnapshot } from '../../shared/use-snapshot';
import { readQuantity, scheduleText } from '../shared/wording';
import { NoteChip } from './note-chip';
import { TimerChip } from './timer-chip';

interface DayProps {
  day: Day;
  onClose: () => void;
}

function DayForm({ status, day, onClose }: DayProps & { status: HabitStatus }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const { habit, frequency, target, total, resting } = status;
  // An empty day opens on the likeliest answer, so that Save is the only other tap.
  const usual = frequency === 'daily' && !habit.isLimit ? target : Number(habit.unit === null);
  const [times, setTimes] = useState(Math.ceil(total || usual));
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? (total || usual ? format.numberInput(total || usual) : '');
  const note = useLive(habitNote, habit.id, day);
  const save = useAction(setHabitTotal, { message: t('common.saved'), undo: true });
  const skip = useAction(skipHabit, { message: t('habits.skip.done'), undo: true });
  const unskip = useAction(unskipHabit);

  async function finish(outcome: Promise<{ ok: boolean }>): Promise<void> {
    if ((await outcome).ok) {
      onClose();
    }
  }

  function submit(): void {
    const parsed = readQuantity(wording, habit.unit === null ? String(times) : text);
    if (parsed.ok) {
      void finish(save.run(habit.id, day, parsed.value));
    } else {
      save.setProblems({ quantity: parsed.problem });
    }
  }

  const mostTimes = habit.isLimit ? MAX_LIMIT_TIMES : MAX_TIMES;
  const skipped = resting === 'skip';
  const past = day <= today;
  const error = save.errors.quantity ?? save.errors.day;
  const footer = (
    <>
      {past && (
        <Row>
          {total > 0 && (
            <Button
              label={t('common.clear')}
              variant="secondary"
              onPress={() => void finish(save.run(habit.id, day, 0))}
            />
          )}
          <Button label={t('common.save')} grow onPress={submit} />
        </Row>
      )}
      <Button
        label={t(skipped ? 'habits.day.unskip' : `habits.skip.${frequency}`)}
        variant={past ? 'ghost' : 'primary'}
        small={past}
        onPress={() => void finish((skipped ? unskip : skip).run(habit.id, day))}
      />
    </>
  );
  return (
    <Sheet title={habit.name} onClose={() => closeAsking(typed !== null, onClose)} footer={footer}>
      <Text tone="muted">
        {joinParts(
          format.capitalize(format.relativeDay(day, today)),
          scheduleText(wording, status),
        )}
      </Text>
      {past && habit.unit === null && (
        <Stepper
          label={t('habits.day.times')}
          value={times}
          max={habit.link ? 1 : mostTimes}
          onChange={setTimes}
          error={error}
        />
      )}
      {past && habit.unit !== null && (
        <TextField
          label={t('habits.day.total')}
          value={text}
          suffix={habit.unit}
          error={error}
          keyboardType="decimal-pad"
          autoFocus
          selectTextOnFocus
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      )}
      {note ? <Text selectable>{note}</Text> : null}
      <Row wrap gap={6}>
        {day === today && isMinutes(habit.unit) && <TimerChip habit={habit} onStarted={onClose} />}
        <NoteChip habitId={habit.id} day={day} />
      </Row>
    </Sheet>
  );
}

/** Sets what one day holds, notes it or skips it. */
export function DaySheet({ habitId, ...rest }: DayProps & { habitId: string }): ReactNode {
  const status = useSnapshot(habitOn, habitId, rest.day);
  return <Accent value="habits">{status && <DayForm status={status} {...rest} />}</Accent>;
}
