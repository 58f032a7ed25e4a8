import type { ReactNode } from 'react';

import { updateSettings } from '@/data/areas/settings/actions';
import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { OptionField } from '@/ui/pickers/option-picker';

import { useAction } from '../../shared/use-action';

const LAST = 31;

/** Lets the money month run from payday to payday. */
export function MonthStartField(): ReactNode {
  const { t } = useText();
  const { settings } = useAppContext();
  const update = useAction(updateSettings);
  const between = Array.from({ length: LAST - 2 }, (_, index) => index + 2);
  return (
    <OptionField
      label={t('budgets.monthStart.title')}
      options={[
        { value: 1, label: t('budgets.monthStart.first') },
        ...between.map((day) => ({ value: day, label: t('budgets.monthStart.day', { day }) })),
        { value: LAST, label: t('budgets.monthStart.last') },
      ]}
      value={settings.monthStartDay}
      onChange={(monthStartDay) => void update.run({ monthStartDay })}
    />
  );
}
