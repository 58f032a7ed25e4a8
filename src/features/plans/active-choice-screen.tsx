import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import {
  chooseActive,
  nextChoiceDay,
  type Overflow,
  overflows,
} from '@/data/areas/plans/active-choice';
import { useAppContext } from '@/data/engine/live/live';
import { ACTIVE_CHOICE_DAYS, FREE_LIMITS } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { SwitchRow } from '@/ui/layout/list-row';
import { EmptyState, Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { FormScreen } from '../shared/form-screen';
import { categoryName } from '../shared/names';
import { goBack } from '../shared/navigation';
import { useAction } from '../shared/use-action';
import { useDraft } from '../shared/use-draft';
import { useSnapshot } from '../shared/use-snapshot';

function ChoiceForm({ kinds }: { kinds: Overflow[] }): ReactNode {
  const { t, format } = useText();
  const lockedUntil = nextChoiceDay(useAppContext());
  const activeNow = kinds.flatMap(({ records }) => records.filter(({ active }) => active));
  const draft = useDraft({ ids: activeNow.map(({ id }) => id) });
  const save = useAction(chooseActive, {
    message: t('common.saved'),
    onSaved: () => draft.leave(),
  });
  const { ids } = draft.values;
  const { errors } = save;

  async function submit(): Promise<void> {
    await save.run(ids);
  }

  const lists = kinds.map(({ limit, records }) => {
    const total = FREE_LIMITS[limit];
    const done = records.filter(({ id }) => ids.includes(id)).length;
    const count = (
      <Text variant="label" tone={done === total ? 'muted' : 'warning'}>
        {t('common.countOf', { done, total })}
      </Text>
    );
    return (
      <Card key={limit} rows title={t(`plans.features.${limit}`)} aside={count}>
        {records.map(({ id, icon, color, ...named }) => (
          <SwitchRow
            key={id}
            icon={icon}
            tone={color ?? 'gray'}
            title={categoryName(t, named)}
            disabled={lockedUntil !== null}
            value={ids.includes(id)}
            onChange={(on) =>
              draft.set({ ids: on ? [...ids, id] : ids.filter((other) => other !== id) })
            }
          />
        ))}
      </Card>
    );
  });

  const screen = { title: t('online.choice.title'), accent: 'xp' } as const;
  if (lockedUntil) {
    return (
      <Screen {...screen} onClose={goBack}>
        <Notice text={t('online.choice.locked', { date: format.day(lockedUntil) })} />
        {lists}
      </Screen>
    );
  }
  const wrong = kinds.find(({ limit }) => errors[limit])?.limit;
  const error = wrong
    ? t('online.choice.exactly', { kind: t(`plans.features.${wrong}`), total: FREE_LIMITS[wrong] })
    : errors.form;
  return (
    <FormScreen {...screen} onSave={submit} error={error}>
      <Text tone="muted">{t('online.choice.body', { days: ACTIVE_CHOICE_DAYS })}</Text>
      {lists}
    </FormScreen>
  );
}

export function ActiveChoiceScreen(): ReactNode {
  const { t } = useText();
  const kinds = useSnapshot(overflows);
  if (kinds?.length === 0) {
    return (
      <Screen title={t('online.choice.title')} accent="xp" onClose={goBack}>
        <EmptyState icon={CircleCheck} title={t('online.choice.allActive')} />
      </Screen>
    );
  }
  return kinds && <ChoiceForm kinds={kinds} />;
}
