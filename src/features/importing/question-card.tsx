import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isDay } from '@/domain/calendar/days';
import type { Answers, ChosenColumns, Question } from '@/domain/importing/reading';
import { joinParts } from '@/domain/text';
import { useText, type Wording } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { OptionField } from '@/ui/pickers/option-picker';

interface QuestionProps {
  question: Question;
  /** How the preview reads the file now. */
  answers: Answers;
  isOpen: boolean;
  onAnswer: (answer: Answers) => void;
}

const NONE = -1;
const COLUMN_ROLES = ['date', 'note', 'amount', 'moneyOut', 'moneyIn'] as const;

function labelOf(
  { t, format }: Wording,
  { topic }: Question,
  { value, result }: Question['options'][0],
): string {
  if (topic === 'member') {
    return value;
  }
  if (topic === 'date-order') {
    return result && isDay(result) ? format.day(result) : value.toUpperCase();
  }
  return topic === 'decimal-mark'
    ? format.number(Number(result), 3)
    : t(`importing.questions.${value as NonNullable<Answers['sign' | 'unit']>}`);
}

function ColumnFields({
  question,
  answers: { columns },
  isOpen,
  onAnswer,
}: QuestionProps): ReactNode {
  const { t } = useText();
  if (!columns) {
    return null;
  }
  const options = question.options.map(({ value, result }, at) => ({
    value: at,
    label: joinParts(value || t('importing.questions.column', { number: at + 1 }), result),
  }));
  const none = { value: NONE, label: t('importing.questions.none') };

  function choose(role: keyof ChosenColumns, column: number): void {
    // Amounts are in one column or in two, never in both ways.
    const displaced = {
      amount: { moneyOut: null, moneyIn: null },
      moneyOut: { amount: null },
      moneyIn: { amount: null },
      date: {},
      note: {},
    };
    const changes = column === NONE ? { [role]: null } : { ...displaced[role], [role]: column };
    onAnswer({ columns: { ...columns, ...changes } as ChosenColumns });
  }

  return (
    <>
      {COLUMN_ROLES.map((role) => (
        <OptionField
          key={role}
          label={t(`importing.questions.${role}`)}
          value={columns[role] ?? NONE}
          options={role === 'date' ? options : [...options, none]}
          onChange={(column) => choose(role, column)}
        />
      ))}
      {isOpen && (
        <Button
          variant="tinted"
          label={t('importing.questions.confirm')}
          onPress={() => onAnswer({ columns })}
        />
      )}
    </>
  );
}

export function QuestionCard(props: QuestionProps): ReactNode {
  const wording = useText();
  const { question, answers, isOpen, onAnswer } = props;
  const title = wording.t(`importing.questions.${question.topic}`, { example: question.example });
  return (
    <Card>
      <Text variant="strong" tone={isOpen ? 'warning' : 'text'}>
        {title}
      </Text>
      {question.topic === 'columns' ? (
        <ColumnFields {...props} />
      ) : (
        <View role="radiogroup" aria-label={title}>
          <Row wrap>
            {question.options.map((option) => (
              <Chip
                key={option.value}
                role="radio"
                label={labelOf(wording, question, option)}
                selected={!isOpen && answers[question.topic] === option.value}
                onPress={() => onAnswer({ [question.topic]: option.value })}
              />
            ))}
          </Row>
        </View>
      )}
    </Card>
  );
}
