import Medal from 'lucide-react-native/icons/medal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import type { WorkoutReport, WorkoutTotals } from '@/data/areas/workouts/report';
import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Divider, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Chip } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

import { Figures, LeadFigure } from '../figures';
import { signed, volumeText } from '../wording';

/** A workout's figures against last time's. `xp` is what finishing it has just earned. */
export function TotalsCard({ report, xp }: { report: WorkoutReport; xp: number }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today, settings } = useAppContext();
  const { workout, totals, lastTotals, entries } = report;

  function figure(
    key: Exclude<keyof WorkoutTotals, 'day'>,
    label: string,
    text: (value: number) => string,
  ) {
    const [value, last] = [totals[key], lastTotals?.[key]];
    const detail = value && last && value !== last ? signed(value - last, text) : null;
    return value ? [{ label, value: text(value), detail }] : [];
  }

  const [lead, ...others] = [
    ...figure('volume', t('workouts.volume'), (value) =>
      volumeText(wording, value, settings.weightUnit),
    ),
    ...figure('minutes', t('workouts.duration'), format.duration),
    ...figure('sets', t('workouts.sets'), format.number),
  ];
  const day =
    lastTotals &&
    format.day(
      lastTotals.day,
      lastTotals.day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium',
    );
  const bests = entries.filter(({ bestSetId }) => bestSetId).length;
  const better = entries.filter(({ difference }) => difference?.isBetter).length;
  if (!lead && !workout.note && xp === 0) {
    return null;
  }
  return (
    <Card leads="workouts" gap={space.md}>
      {lead && (
        <LeadFigure
          {...lead}
          detail={
            day &&
            (lead.detail
              ? t('training.summary.against', { change: lead.detail, day })
              : t('training.summary.sameAs', { day }))
          }
        />
      )}
      {better > 0 && (
        <Text>
          {t(`training.summary.${entries.length > 1 ? 'better' : 'betterInAll'}`, {
            better,
            total: entries.length,
          })}
        </Text>
      )}
      {bests + xp > 0 && (
        <Row wrap>
          {bests > 0 && (
            <Chip
              selected
              tone="warning"
              icon={Medal}
              label={t('training.summary.bests', { count: bests })}
            />
          )}
          {xp > 0 && (
            <Chip selected tone="xp" icon={Sparkles} label={t('common.xp', { amount: xp })} />
          )}
        </Row>
      )}
      {others.length > 0 && (
        <>
          <Divider />
          <Figures figures={others} />
        </>
      )}
      {workout.note ? <Text tone="muted">{workout.note}</Text> : null}
    </Card>
  );
}
