import { type ReactNode, useState } from 'react';

import { rackOf, setBar, setPlatePairs } from '@/data/areas/workouts/rack';
import { useAppContext } from '@/data/engine/live/live';
import { MAX_PAIRS } from '@/domain/workouts/plates';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Stepper } from '@/ui/controls/stepper';
import { TextField } from '@/ui/controls/text-field';
import { Card } from '@/ui/layout/card';

import { useAction } from '../../shared/use-action';
import { readNumber } from '../read-number';
import { weightText } from '../wording';

/** The user's bar and plates. Each change is saved at once. */
export function RackFields(): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { settings } = useAppContext();
  const unit = settings.weightUnit;
  const { bar, plates } = rackOf(settings);
  const [barText, setBarText] = useState<string | null>(null);
  const [plateText, setPlateText] = useState('');
  const saveBar = useAction(setBar);
  const savePairs = useAction(setPlatePairs);
  const addPlate = useAction(setPlatePairs, { onSaved: () => setPlateText('') });

  function typeBar(text: string): void {
    setBarText(text);
    const typed = readNumber(text, format.marks);
    if (typed.ok) {
      void saveBar.run(typed.value);
    } else {
      saveBar.setProblems({ bar: typed.problem });
    }
  }

  function add(): void {
    const typed = readNumber(plateText, format.marks);
    if (typed.ok) {
      const owned = plates.find(({ weight }) => weight === typed.value)?.pairs;
      void addPlate.run(typed.value, owned || 1);
    } else {
      addPlate.setProblems({ weight: typed.problem });
    }
  }

  return (
    <Card title={t('training.plates.own')}>
      <TextField
        label={t('training.plates.bar')}
        suffix={unit}
        inputMode="decimal"
        selectTextOnFocus
        value={barText ?? format.numberInput(bar)}
        error={saveBar.errors.bar}
        onChangeText={typeBar}
      />
      {plates.map(({ weight, pairs }) => (
        <Stepper
          key={weight}
          label={t('training.plates.pairsOf', { weight: weightText(wording, weight, unit) })}
          value={pairs}
          max={MAX_PAIRS}
          onChange={(count) => void savePairs.run(weight, count)}
        />
      ))}
      <TextField
        label={t('training.plates.other')}
        suffix={unit}
        inputMode="decimal"
        value={plateText}
        error={Object.values(addPlate.errors)[0]}
        onChangeText={setPlateText}
        onSubmitEditing={add}
      />
      <Button small variant="tinted" label={t('training.plates.add')} onPress={add} />
    </Card>
  );
}
