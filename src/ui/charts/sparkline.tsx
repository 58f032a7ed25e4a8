import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useColor } from '../theme/theme';
import type { Tone } from '../theme/tokens';
import { linePath, plot } from './chart-path';

const WIDTH = 150;

/** A trend with no axes. It stretches to its parent's width, so it needs no measuring. */
export function Sparkline({
  values,
  places,
  tone,
  height = 32,
}: {
  values: readonly number[];
  /** Where each value begins. It then holds until the next. */
  places?: readonly number[];
  tone?: Tone;
  height?: number;
}): ReactNode {
  const stroke = useColor(tone);
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${WIDTH} ${height}`}
      preserveAspectRatio="none"
    >
      <Path
        d={linePath(plot(values, WIDTH, height, 2, places), places !== undefined)}
        fill="none"
        stroke={stroke}
        strokeWidth={2}
        strokeLinecap="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}
