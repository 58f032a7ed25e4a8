import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { listProgrammes } from '@/data/areas/workouts/programmes';
import {
  beginStarterProgramme,
  starterProgrammeId,
} from '@/data/areas/workouts/starter-programmes';
import { useLive } from '@/data/engine/live/live';
import { byId } from '@/domain/collections';
import { libraryIn } from '@/domain/workouts/library';
import {
  STARTER_PROGRAMME_KEYS,
  STARTER_PROGRAMMES,
  type StarterProgrammeKey,
} from '@/domain/workouts/starter-programmes';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';
import { afterSheetCloses } from '@/ui/overlays/overlays';
import { Sheet } from '@/ui/overlays/sheet';

import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { scheduleText } from './wording';

const leave = (): void => goBack('/workouts');
const create = (): void => router.push('/programme-form');

function StarterSheet({
  starter,
  onClose,
}: {
  starter: StarterProgrammeKey;
  onClose: () => void;
}): ReactNode {
  const { t, language } = useText();
  const name = t(`training.starters.${starter}.name`);
  const begin = useAction(beginStarterProgramme, {
    message: t('training.programme.followed', { name }),
    undo: true,
    onSaved(id) {
      onClose();
      afterSheetCloses(() => router.replace({ pathname: '/programme', params: { id } }));
    },
  });
  const exercises = byId(libraryIn(language));
  const days = STARTER_PROGRAMMES[starter].days.map(({ key, lifts }) => ({
    name: t(`training.starterDays.${key}`),
    lifts: lifts.map(([id]) => exercises.get(id)?.name).join(', '),
  }));
  const follow = (): void => void begin.run(starter, [name, ...days.map((day) => day.name)]);
  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={<Button label={t('training.programme.follow')} onPress={follow} />}
    >
      {/* Something in it must take the focus, or no key could scroll it. */}
      <Column tabIndex={0}>
        <Text tone="muted">{t(`training.starters.${starter}.about`)}</Text>
      </Column>
      {days.map((day) => (
        <Column key={day.name} gap={0}>
          <Text variant="strong">{day.name}</Text>
          <Text tone="muted">{day.lifts}</Text>
        </Column>
      ))}
    </Sheet>
  );
}

export function ProgrammesScreen(): ReactNode {
  const wording = useText();
  const { t } = wording;
  const list = useLive(listProgrammes);
  const [starter, setStarter] = useState<StarterProgrammeKey | null>(null);
  if (!list) {
    return <Screen />;
  }
  const { programmes, followedId } = list;
  const starters = STARTER_PROGRAMME_KEYS.filter(
    (key) => !programmes.some(({ id }) => id === starterProgrammeId(key)),
  );
  return (
    <Screen
      accent="workouts"
      title={t('training.programme.title')}
      onBack={leave}
      actions={
        <IconButton
          icon={Plus}
          variant="tinted"
          label={t('training.programme.create')}
          onPress={create}
        />
      }
    >
      {programmes.length > 0 && (
        <Card rows title={t('training.programme.own')}>
          {programmes.map((programme) => (
            <ListRow
              key={programme.id}
              icon="dumbbell"
              tone={programme.id === followedId ? 'workouts' : 'gray'}
              title={programme.name}
              subtitle={scheduleText(wording, programme)}
              detail={programme.id === followedId ? t('training.programme.following') : undefined}
              detailTone="workouts"
              chevron
              onPress={() => router.push({ pathname: '/programme', params: { id: programme.id } })}
            />
          ))}
        </Card>
      )}
      {starters.length > 0 && (
        <Card rows title={t('training.programme.ready')}>
          {starters.map((key) => (
            <ListRow
              key={key}
              title={t(`training.starters.${key}.name`)}
              subtitle={t(`training.starters.${key}.about`)}
              chevron
              onPress={() => setStarter(key)}
            />
          ))}
        </Card>
      )}
      {starter && <StarterSheet starter={starter} onClose={() => setStarter(null)} />}
    </Screen>
  );
}
