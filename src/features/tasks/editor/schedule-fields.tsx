import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TaskFields } from '@/data/areas/tasks/actions';
import { useAppContext } from '@/data/engine/live/live';
import type { Schedule } from '@/domain/tasks/schedule';
import { useText } from '@/i18n';
import { SwitchRow } from '@/ui/layout/list-row';
import { DateField } from '@/ui/pickers/date-picker';
import { RepeatField } from '@/ui/pickers/repeat-picker';
import { TimeField } from '@/ui/pickers/time-picker';
import { space } from '@/ui/theme/tokens';

interface ScheduleFieldsProps {
  values: TaskFields;
  /** What saving would make of the values: a time or a repeat brings a day with it. */
  schedule: Schedule;
  onChange: (patch: Partial<TaskFields>) => void;
  canRepeat: boolean;
}

export function ScheduleFields({
  values,
  schedule,
  onChange,
  canRepeat,
}: ScheduleFieldsProps): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const { dueDay } = schedule;
  return (
    <>
      <View style={styles.grid}>
        <View style={styles.cell}>
          <DateField
            label={t('tasks.form.dueDay')}
            shortcuts="future"
            value={dueDay}
            onChange={(day) => onChange({ dueDay: day })}
            onClear={() => onChange({ dueDay: null, dueTime: null, repeat: null })}
          />
        </View>
        <View style={styles.cell}>
          <TimeField
            label={t('common.time')}
            value={values.dueTime}
            onChange={(dueTime) => onChange({ dueTime })}
            onClear={() => onChange({ dueTime: null })}
          />
        </View>
      </View>
      {canRepeat && (
        <RepeatField
          label={t('common.repeat')}
          value={values.repeat}
          start={values.dueDay ?? today}
          onChange={(repeat) => onChange({ repeat })}
          onClear={() => onChange({ repeat: null })}
        />
      )}
      {values.repeat && (
        <SwitchRow
          title={t('tasks.form.fromCompletion')}
          subtitle={t('tasks.form.fromCompletionHint')}
          value={values.repeatFromCompletion}
          onChange={(repeatFromCompletion) => onChange({ repeatFromCompletion })}
        />
      )}
      <DateField
        label={t('tasks.form.plannedDay')}
        placeholder={t('tasks.form.notPlanned')}
        shortcuts="future"
        value={values.plannedDay}
        onChange={(plannedDay) => onChange({ plannedDay })}
        onClear={() => onChange({ plannedDay: null })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexBasis: 160 },
});
