import { type ReactNode, useState } from 'react';
import type { ViewStyle } from 'react-native';

import { answerLink, type LinkQuestion, linkQuestions } from '@/data/areas/habits/links';
import { useLive } from '@/data/engine/live/live';
import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { toggled } from '@/domain/collections';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Card } from '@/ui/layout/card';

import { useAction } from '../../shared/use-action';

async function answerDays(
  change: Change,
  { habitId, days }: LinkQuestion,
  refused: Day[],
): Promise<void> {
  await answerLink(change, habitId, days, true);
  await answerLink(change, habitId, refused, false);
}

function Question({ question, style }: { question: LinkQuestion; style?: ViewStyle }): ReactNode {
  const { t, format } = useText();
  const { name, days } = question;
  const [refused, setRefused] = useState<Day[]>([]);
  const answer = useAction(answerDays, { undo: true });
  const toggle = (day: Day): void => setRefused(toggled(refused, day));

  function reply(spentOn: Day[]): void {
    ignoreSecondTap();
    void answer.run(question, spentOn);
  }

  return (
    <Card title={t('habits.question.title', { name })} style={style}>
      <Text variant="caption">
        {t('habits.question.text', {
          count: days.length,
          days: days.map((day) => format.day(day, 'long')).join(),
        })}
      </Text>
      {days.length > 1 && (
        <Row wrap gap={6}>
          {days.map((day) => (
            <Chip
              key={day}
              role="checkbox"
              label={format.day(day, 'weekday')}
              selected={!refused.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </Row>
      )}
      <Row>
        <Button
          small
          grow
          variant="secondary"
          label={t('habits.question.no')}
          onPress={() => reply(days)}
        />
        <Button small grow label={t('habits.question.yes')} onPress={() => reply(refused)} />
      </Row>
    </Card>
  );
}

/** Asks about days that look free of spending only because the app was not opened. */
export function LinkQuestions({ style }: { style?: ViewStyle }): ReactNode {
  return useLive(linkQuestions)?.map((question) => (
    <Question key={question.habitId} question={question} style={style} />
  ));
}
