import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { collectMission, type Mission, missionsOn } from '@/data/areas/missions/missions';
import { xpLevel } from '@/data/areas/xp/totals';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { MISSION_RULES } from '@/domain/xp/missions';
import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { space } from '@/ui/theme/tokens';

import { AREA_LOOKS } from '../shared/area-looks';
import { useAction } from '../shared/use-action';

const PLACES = {
  log_transaction: '/transaction-form',
  complete_habit: '/habits',
  finish_task: '/tasks',
  log_workout: '/workouts',
} as const;

function MissionRow({ id, kind, target, progress, xp, done, collected }: Mission): ReactNode {
  const { t } = useText();
  const collect = useAction(collectMission);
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
      {...AREA_LOOKS[MISSION_RULES[kind].area]}
      title={title}
      titleTone={collected ? 'muted' : 'text'}
      label={`${title}, ${state}, ${t('common.xp', { amount: xp })}`}
      subtitle={state}
      onPress={() => (ready ? take() : router.navigate(PLACES[kind]))}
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
  const { t, format } = useText();
  const missions = useLive(missionsOn, useAppContext().today);
  const level = useLive(xpLevel);
  if (!missions || !level) {
    return null;
  }
  const name = t('home.level', { level: level.level });
  const earned = { earned: format.number(level.earned), needed: format.number(level.needed) };
  const standing = (
    <Row wrap gap={6} style={styles.standing}>
      <Text variant="label" tone="xp">
        {name}
      </Text>
      <Text variant="caption">{t('home.levelProgress', earned)}</Text>
    </Row>
  );
  return (
    <Card rows title={t('home.missions.title')} aside={standing}>
      <View style={styles.level}>
        <ProgressBar label={name} tone="xp" value={level.earned / level.needed} />
      </View>
      {missions.map((mission) => (
        <MissionRow key={mission.id} {...mission} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  standing: { flexShrink: 1 },
  level: { paddingTop: space.md, paddingBottom: space.sm },
  reward: { minWidth: 28, alignItems: 'flex-end' },
});
