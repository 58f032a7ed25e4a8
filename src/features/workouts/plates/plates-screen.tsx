import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { rackOf } from '@/data/areas/workouts/rack';
import { useAppContext } from '@/data/engine/live/live';
import { loadBar } from '@/domain/workouts/plates';
import { parseSetField } from '@/domain/workouts/sets';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';

import { goBack } from '../../shared/navigation';
import { LeadFigure } from '../figures';
import { weightText } from '../wording';
import { BarDrawing } from './bar-drawing';
import { RackFields } from './rack-fields';

function LoadedBar({ wanted }: { wanted: number | null }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { settings } = useAppContext();
  const rack = rackOf(settings);
  const { side, total } = loadBar(wanted ?? rack.bar, rack);
  const shown = (weight: number): string => weightText(wording, weight, settings.weightUnit);
  return (
    <Card leads="workouts" gap={space.md} testID="loaded-bar">
      <LeadFigure
        label={t('training.plates.side')}
        value={side.map((plate) => format.number(plate)).join(' + ') || t('training.plates.empty')}
      />
      <BarDrawing side={side} heaviest={Math.max(...rack.plates.map(({ weight }) => weight))} />
      {wanted !== null && wanted !== total && (
        <Text tone="warning">
          {wanted < total
            ? t('training.plates.underBar', { bar: shown(total) })
            : t('training.plates.closest', { wanted: shown(wanted), total: shown(total) })}
        </Text>
      )}
    </Card>
  );
}

/** `?weight=` is in the user's unit. */
export function PlatesScreen(): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { settings } = useAppContext();
  const given = Number(useLocalSearchParams<{ weight?: string }>().weight);
  const [text, setText] = useState(given > 0 ? format.numberInput(given) : '');
  const [showsRack, setShowsRack] = useState(false);
  const typed = parseSetField(text, 'weight', 'weight', format.marks);
  const bar = weightText(wording, rackOf(settings).bar, settings.weightUnit);
  return (
    <Screen accent="workouts" title={t('training.plates.title')} onBack={() => goBack('/workouts')}>
      <TextField
        label={t('training.plates.weight')}
        hint={t('training.plates.withBar', { bar })}
        suffix={settings.weightUnit}
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        error={typed.ok ? undefined : format.problem(typed.problem)}
        onChangeText={setText}
      />
      <LoadedBar wanted={typed.ok ? typed.value : null} />
      {showsRack ? (
        <RackFields />
      ) : (
        <Button
          small
          variant="secondary"
          label={t('training.plates.own')}
          onPress={() => setShowsRack(true)}
        />
      )}
    </Screen>
  );
}
