import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { collectMission, type Mission, missionsOn } from '@/data/areas/missions/missions';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { space } from '@/ui/theme/tokens';

import { useAction } from '../shared/use-action';

const KINDS = {
  log_transaction: { icon: Wallet, tone: 'money', href: '/transaction-form' },
  complete_habit: { icon: 'flame', tone: 'habits', href: '/habits' },
  finish_task: { icon: ListChecks, tone: 'tasks', href: '/tasks' },
  log_workout: { icon: 'dumbbell', tone: 'workouts', href: '/workouts' },
} as const;

function MissionRow({ id, kind, target, progress, xp, done, collected }: Mission): ReactNode {
  const { t } = useText();
  const collect = useAction(collectMission);
  const { icon, tone, href } = KINDS[kind];
  const title = t(`home.missions.${kind}`, { count: target });
  const state = collected
    ? t('home.missions.collected')
    : t('common.countOf', { done: progress, total: target });
  const reward = collected ? (
    <Icon icon={CircleCheck} tone="xp" />
  ) : (
    <Text variant="label" tone="xp">{`+${xp}`}</Text>
  );
  const ready = done && !collected;

  function take(): void {
    ignoreSecondTap();
    void collect.run(id);
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      titleTone={collected ? 'muted' : 'text'}
      label={`${title}, ${state}, ${t('common.xp', { amount: xp })}`}
      subtitle={
        <View style={styles.bar}>
          <ProgressBar tone="xp" value={progress / target} />
        </View>
      }
      onPress={() => (ready ? take() : router.navigate(href))}
      accessory={!ready && <View style={styles.reward}>{reward}</View>}
      trailing={
        ready && (
          <Button
            small
            variant="tinted"
            tone="xp"
            label={t('home.missions.collect', { xp })}
            accessibilityLabel={t('home.missions.collectLabel', { xp, mission: title })}
            onPress={take}
          />
        )
      }
    />
  );
}

export function MissionsCard(): ReactNode {
  const { t } = useText();
  const missions = useLive(missionsOn, useAppContext().today);
  if (!missions?.length) {
    return null;
  }
  const done = missions.filter((mission) => mission.done).length;
  return (
    <Card
      rows
      title={t('home.missions.title')}
      aside={t('common.countOf', { done, total: missions.length })}
    >
      {missions.map((mission) => (
        <MissionRow key={mission.id} {...mission} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xs },
  reward: { minWidth: 28, alignItems: 'flex-end' },
});
