import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/domain/appearance';

import { sharedStyle } from '../theme/shared-style';
import { useColor } from '../theme/theme';
import { tint, type Tone } from '../theme/tokens';
import { NAMED_ICONS } from './named-icons';

/** A name that records store, or a single import such as `lucide-react-native/icons/mic`. */
export type IconSource = IconName | LucideIcon;

interface IconProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
}

const KEEP_SIZE = { flexShrink: 0 };

export const Icon = memo(function Icon({
  icon,
  tone = 'muted',
  size = 20,
  strokeWidth = 2,
}: IconProps & { strokeWidth?: number }): ReactNode {
  const Glyph = typeof icon === 'string' ? NAMED_ICONS[icon] : icon;
  return (
    <Glyph
      aria-hidden
      color={useColor(tone)}
      size={size}
      strokeWidth={strokeWidth}
      style={KEEP_SIZE}
    />
  );
});

const tileShape = sharedStyle((backgroundColor: string, size: number) => ({
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor,
  width: size,
  height: size,
  borderRadius: size / 3,
}));

export function IconTile({ icon, tone = 'accent', size = 36 }: IconProps): ReactNode {
  const shape = tileShape(tint(useColor(tone)), size);
  return (
    <View style={shape}>
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}
