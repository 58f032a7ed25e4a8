import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';

import type { FirstStep } from '@/data/areas/home/first-steps';
import { updateSettings } from '@/data/areas/settings/actions';
import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Button } from '@/ui/controls/button';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { FirstBalance } from '../money';
import { lookAround } from '../sample';
import { useAction } from '../shared/use-action';

const LOOKS = {
  balance: { icon: 'landmark', tone: 'money' },
  payday: { icon: 'briefcase', tone: 'money' },
  habit: { icon: 'flame', tone: 'habits' },
  file: { icon: FileUp, tone: 'tasks' },
} as const;

const FORMS = { payday: '/repeat-form?kind=pay', habit: '/habit-form', file: '/import' } as const;

function StepRow({ name, isDone, onPress }: FirstStep & { onPress: () => void }): ReactNode {
  const { t } = useText();
  const title = t(`home.firstSteps.${name}.title`);
  return isDone ? (
    <ListRow
      {...LOOKS[name]}
      title={title}
      titleTone="muted"
      detail={t('home.firstSteps.done')}
      accessory={<Icon icon={CircleCheck} tone="money" size={18} />}
    />
  ) : (
    <ListRow
      {...LOOKS[name]}
      title={title}
      subtitle={t(`home.firstSteps.${name}.why`)}
      chevron
      onPress={onPress}
    />
  );
}

export function FirstStepsCard({ steps }: { steps: FirstStep[] }): ReactNode {
  const { t } = useText();
  const { settings } = useAppContext();
  const hide = useAction(updateSettings, { message: t('home.firstSteps.hidden'), undo: true });
  const done = steps.filter(({ isDone }) => isDone).length;
  return (
    <Card
      rows
      testID="first-steps"
      title={t('home.firstSteps.title')}
      aside={t('common.countOf', { done, total: steps.length })}
    >
      {steps.map(({ name, isDone }) =>
        name === 'balance' ? (
          <FirstBalance key={name}>
            {(ask) => <StepRow {...{ name, isDone }} onPress={ask} />}
          </FirstBalance>
        ) : (
          <StepRow key={name} {...{ name, isDone }} onPress={() => router.push(FORMS[name])} />
        ),
      )}
      <Row wrap justify="space-between" gap={0}>
        <Button
          small
          variant="ghost"
          icon={Eye}
          label={t('home.firstSteps.sample')}
          onPress={() => void lookAround(settings)}
        />
        <Button
          small
          variant="ghost"
          tone="muted"
          label={t('home.firstSteps.hide')}
          onPress={() => {
            ignoreSecondTap();
            void hide.run({ hidesFirstSteps: true });
          }}
        />
      </Row>
    </Card>
  );
}
