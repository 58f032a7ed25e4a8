import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

import { mutedKinds, switchReminders } from '@/data/areas/reminders/preferences';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { MORNING, type ReminderKind, reminderKindsFor } from '@/domain/reminders/plan';
import { useText } from '@/i18n';
import type { NotificationPermission } from '@/platform/notifications/notification-queue';
import { notifications } from '@/platform/notifications/notifications';
import type { IconSource } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow, SwitchRow } from '@/ui/layout/list-row';
import { Notice } from '@/ui/layout/notice';
import type { Tone } from '@/ui/theme/tokens';

import { useAction } from '../shared/use-action';
import { refreshReminders } from './reminders';
import { openExactTiming } from './wording';

const LOOKS: Record<ReminderKind, { icon: IconSource; tone: Tone }> = {
  habit: { icon: 'flame', tone: 'habits' },
  routine: { icon: 'sun', tone: 'habits' },
  timer: { icon: 'target', tone: 'habits' },
  task: { icon: ListChecks, tone: 'tasks' },
  bill: { icon: 'receipt', tone: 'money' },
  overdraft: { icon: 'landmark', tone: 'warning' },
  missions: { icon: Sparkles, tone: 'xp' },
  rest: { icon: Timer, tone: 'workouts' },
};

function usePermission(): [NotificationPermission | undefined, () => Promise<void>] {
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    const check = (): void => void notifications.permission().then(setPermission);
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, []);

  async function ask(): Promise<void> {
    setPermission(await notifications.askPermission());
    refreshReminders();
  }
  return [permission, ask];
}

export function RemindersSection(): ReactNode {
  const { t, format } = useText();
  const { settings } = useAppContext();
  const muted = useLive(mutedKinds);
  const toggle = useAction(switchReminders);
  const [permission, ask] = usePermission();
  const inBrowser = notifications.delivery === 'while-open';

  function change(kind: ReminderKind, on: boolean): void {
    void toggle.run(kind, on);
    if (on && permission === 'askable') {
      void ask();
    }
  }

  return (
    <>
      <SectionHeader title={t('reminders.title')} />
      {permission === 'askable' && (
        <Notice
          icon={BellOff}
          tone="warning"
          text={t('reminders.needsPermission')}
          action={{ label: t('reminders.allow'), onPress: ask }}
        />
      )}
      {permission === 'blocked' && (
        <Notice
          icon={BellOff}
          tone="warning"
          text={t(inBrowser ? 'reminders.blockedInBrowser' : 'reminders.blocked')}
          action={
            inBrowser
              ? undefined
              : { label: t('reminders.openSettings'), onPress: () => void Linking.openSettings() }
          }
        />
      )}
      <Card rows>
        {reminderKindsFor(settings).map((kind) => (
          <SwitchRow
            key={kind}
            {...LOOKS[kind]}
            title={t(`reminders.${kind}.name`)}
            subtitle={t(`reminders.${kind}.when`, { time: format.time(MORNING) })}
            value={!muted?.includes(kind)}
            onChange={(on) => change(kind, on)}
          />
        ))}
        {notifications.delivery === 'exact-on-request' && (
          <ListRow
            icon={AlarmClock}
            tone="gray"
            title={t('reminders.exact')}
            subtitle={t('reminders.exactWhy')}
            chevron
            onPress={openExactTiming}
          />
        )}
      </Card>
      {inBrowser && (
        <Text variant="caption">
          {t(permission === 'unsupported' ? 'reminders.unsupported' : 'reminders.browser')}
        </Text>
      )}
    </>
  );
}
