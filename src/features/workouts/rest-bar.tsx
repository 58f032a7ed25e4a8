import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { currentRest, setRest } from '@/data/areas/workouts/rest';
import { useLive } from '@/data/engine/live/live';
import { extendRest, type Rest, REST_STEP_SECONDS, secondsLeft } from '@/domain/workouts/rest';
import { useText } from '@/i18n';
import { haptic } from '@/platform/feedback/haptics';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { showToast } from '@/ui/overlays/overlays';
import { themedStyles } from '@/ui/theme/theme';

import { useAction } from '../shared/use-action';
import { useNow } from '../shared/use-now';

const ROOM_FOR_THREE_CHIPS = 360;

function Countdown({ rest }: { rest: Rest }): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const change = useAction(setRest);
  const left = secondsLeft(rest, useNow());
  const narrow = useWindowDimensions().width < ROOM_FOR_THREE_CHIPS;
  const wasRunning = useRef(false);
  useEffect(() => {
    if (left === 0 && wasRunning.current) {
      haptic('success');
      showToast(t('reminders.rest.title'));
    }
    wasRunning.current = left > 0;
  }, [left, t]);
  if (left === 0) {
    return null;
  }
  const skip = { label: t('workouts.rest.skip'), onPress: () => void change.run(null) };
  const shorter = left > REST_STEP_SECONDS ? extendRest(rest, -REST_STEP_SECONDS) : null;
  const longer = extendRest(rest, REST_STEP_SECONDS);
  return (
    <Card style={styles.bar}>
      <Row wrap>
        <Column gap={0} role="timer" aria-label={t('workouts.rest.title')} style={styles.time}>
          <Text variant="caption">{t('workouts.rest.title')}</Text>
          <Text variant="heading" tabular>
            {format.clock(left)}
          </Text>
        </Column>
        <Chip
          label={t('workouts.rest.shorten', { seconds: REST_STEP_SECONDS })}
          onPress={() => void change.run(shorter)}
        />
        <Chip
          label={t('workouts.rest.extend', { seconds: REST_STEP_SECONDS })}
          onPress={() => void change.run(longer)}
        />
        {narrow ? <IconButton icon={SkipForward} variant="ghost" {...skip} /> : <Chip {...skip} />}
      </Row>
      <ProgressBar value={left / rest.seconds} />
    </Card>
  );
}

export function RestBar(): ReactNode {
  const rest = useLive(currentRest);
  // Each rest ticks from its own start.
  return rest ? <Countdown key={rest.endsAt - rest.seconds * 1000} rest={rest} /> : null;
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.raised },
  time: { flexGrow: 1 },
}));
