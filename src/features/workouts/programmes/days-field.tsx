import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import type { TemplateSummary } from '@/data/areas/workouts/templates';
import { byId } from '@/domain/collections';
import { MAX_PROGRAMME_DAYS, type ProgrammeDay } from '@/domain/workouts/schedule';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Button, IconButton } from '@/ui/controls/button';
import { Field } from '@/ui/controls/field';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { afterSheetCloses } from '@/ui/overlays/overlays';
import { OptionPicker } from '@/ui/pickers/option-picker';
import { WeekdayPicker } from '@/ui/pickers/weekday-picker';
import { space } from '@/ui/theme/tokens';

const createTemplate = (): void => router.push('/workout-template-form');

interface DaysFieldProps {
  days: ProgrammeDay[];
  templates: TemplateSummary[];
  onWeekdays: boolean;
  error: string | undefined;
  onChange: (days: ProgrammeDay[]) => void;
}

/** A programme's templates: in their order, or each with its weekdays. */
export function DaysField({
  days,
  templates,
  onWeekdays,
  error,
  onChange,
}: DaysFieldProps): ReactNode {
  const { t } = useText();
  const [picking, setPicking] = useState(false);
  const known = byId(templates);
  const unused = templates.filter(({ id }) => !days.some(({ templateId }) => templateId === id));

  function moveUp(place: number): void {
    const moved = [...days];
    moved.splice(place - 1, 0, ...moved.splice(place, 1));
    onChange(moved);
  }

  function dayCard(day: ProgrammeDay, place: number): ReactNode {
    const { name = '', exerciseNames = [] } = known.get(day.templateId) ?? {};
    const buttons = (
      <Row gap={0}>
        {!onWeekdays && place > 0 && (
          <IconButton
            icon={ArrowUp}
            variant="ghost"
            label={t('training.form.moveUp', { name })}
            onPress={() => moveUp(place)}
          />
        )}
        <IconButton
          icon={X}
          variant="ghost"
          label={t('training.form.remove', { name })}
          onPress={() => onChange(days.filter((other) => other !== day))}
        />
      </Row>
    );
    return (
      <Column key={day.templateId} gap={space.xs}>
        <Card rows>
          <ListRow title={name} subtitle={exerciseNames.join(', ')} trailing={buttons} />
        </Card>
        {onWeekdays && (
          <WeekdayPicker
            label={t('training.form.daysOf', { name })}
            value={day.weekdays}
            onChange={(weekdays) =>
              onChange(days.map((other) => (other === day ? { ...day, weekdays } : other)))
            }
          />
        )}
      </Column>
    );
  }

  return (
    <Field label={t('training.form.workouts')} error={error}>
      {days.map(dayCard)}
      <Button
        small
        variant="tinted"
        icon={Plus}
        label={t(unused.length > 0 ? 'training.form.add' : 'workouts.template.create')}
        disabled={days.length >= MAX_PROGRAMME_DAYS}
        onPress={() => (unused.length > 0 ? setPicking(true) : createTemplate())}
      />
      {picking && (
        <OptionPicker
          title={t('training.form.add')}
          options={[
            ...unused.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('workouts.template.create'), icon: Plus },
          ]}
          value={undefined}
          onChange={(templateId: string | null) =>
            templateId
              ? onChange([...days, { templateId, weekdays: [] }])
              : afterSheetCloses(createTemplate)
          }
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
