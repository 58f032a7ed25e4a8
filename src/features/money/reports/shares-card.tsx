import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Total } from '@/domain/money/rates/total';
import { useText, type Wording } from '@/i18n';
import type { IconSource } from '@/ui/content/icon';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { useColor } from '@/ui/theme/theme';
import { space, type Tone } from '@/ui/theme/tokens';

import { TotalNotes } from '../total-notes';

export interface Share {
  key: string;
  title: string;
  subtitle?: string;
  icon: IconSource;
  tone: Tone;
  total: Total;
  onPress: () => void;
}

const SIZE = 84;
const STROKE = 12;
const RADIUS = (SIZE - STROKE) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const GAP = 2;

function Arc({ tone, start, share }: { tone: Tone; start: number; share: number }): ReactNode {
  const length = share === 1 ? AROUND : Math.max(0.5, share * AROUND - GAP);
  return (
    <Circle
      cx={SIZE / 2}
      cy={SIZE / 2}
      r={RADIUS}
      fill="none"
      stroke={useColor(tone)}
      strokeWidth={STROKE}
      strokeDasharray={[length, AROUND]}
      strokeDashoffset={-start * AROUND}
    />
  );
}

/** A total, with whatever had no rate added in its own currency. */
export function amountsOf({ format }: Wording, total: Total): string {
  const converted = total.amount !== 0 || total.notConverted.length === 0 ? [total] : [];
  return [...converted, ...total.notConverted]
    .map(({ amount, currency }) => format.money(amount, currency))
    .join(' + ');
}

const sizeOf = (shares: Share[]): number =>
  shares.reduce((sum, { total }) => sum + total.amount, 0);

/** A total, a ring of its parts, and each part's figure. A part below zero has no share of the ring. */
export function SharesCard({
  title,
  total,
  shares,
  testID,
}: {
  title: string;
  total: Total;
  shares: Share[];
  testID: string;
}): ReactNode {
  const wording = useText();
  const { format } = wording;
  const drawn = shares.filter((share) => share.total.amount > 0);
  const whole = sizeOf(drawn);
  return (
    <Card rows testID={testID}>
      <Row gap={space.xs} wrap justify="space-between" style={styles.top}>
        <Column gap={2} style={styles.words}>
          <Text tone="muted" level={2}>
            {title}
          </Text>
          <Text variant="title" tabular>
            {format.money(total.amount, total.currency)}
          </Text>
          <TotalNotes total={total} withDate={false} />
        </Column>
        {drawn.length > 1 && (
          <View aria-hidden style={styles.ring}>
            <Svg width={SIZE} height={SIZE}>
              {drawn.map((share, index) => (
                <Arc
                  key={share.key}
                  tone={share.tone}
                  start={sizeOf(drawn.slice(0, index)) / whole}
                  share={share.total.amount / whole}
                />
              ))}
            </Svg>
          </View>
        )}
      </Row>
      {shares.map(({ key, total: part, ...row }) => (
        <ListRow
          key={key}
          {...row}
          value={amountsOf(wording, part)}
          detail={part.amount > 0 ? format.percent(part.amount / whole) : ''}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { paddingVertical: space.sm, rowGap: space.sm },
  words: { flexShrink: 1 },
  // A circle's stroke starts at three o'clock.
  ring: { transform: [{ rotate: '-90deg' }] },
});
