import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useColor } from '@/ui/theme/theme';
import type { Tone } from '@/ui/theme/tokens';

/** An arc that ends where it began is not drawn. */
const ALL_THE_WAY = 0.9999;

interface ArcProps {
  size: number;
  /** Half the size makes it a slice. */
  width: number;
  /** From 0 to 1, clockwise from the top. */
  fill: number;
  color: Tone;
}

/** Lies over a round parent of the same size. */
export function Arc({ size, width, fill, color }: ArcProps): ReactNode {
  const angle = 2 * Math.PI * Math.min(fill, ALL_THE_WAY);
  const [outer, inner] = [size / 2, size / 2 - width];
  const isLong = Number(fill > 0.5);
  const end = (reach: number): string =>
    `${outer + reach * Math.sin(angle)} ${outer - reach * Math.cos(angle)}`;
  const there = `M${outer} 0A${outer} ${outer} 0 ${isLong} 1 ${end(outer)}`;
  const back = `L${end(inner)}A${inner} ${inner} 0 ${isLong} 0 ${outer} ${width}z`;
  return (
    <Svg aria-hidden width={size} height={size} style={{ position: 'absolute' }}>
      <Path d={there + back} fill={useColor(color)} />
    </Svg>
  );
}
