import Crown from 'lucide-react-native/icons/crown';
import Gem from 'lucide-react-native/icons/gem';
import Medal from 'lucide-react-native/icons/medal';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import type { Tier } from '@/domain/leagues';
import { type IconSource, IconTile } from '@/ui/content/icon';
import type { Tone } from '@/ui/theme/tokens';

export const TIER_LOOKS: Record<Tier, { icon: IconSource; tone: Tone }> = {
  copper: { icon: 'shield', tone: 'orange' },
  bronze: { icon: Medal, tone: 'orange' },
  silver: { icon: Medal, tone: 'gray' },
  gold: { icon: Trophy, tone: 'yellow' },
  jade: { icon: Gem, tone: 'green' },
  sapphire: { icon: Gem, tone: 'blue' },
  amethyst: { icon: Gem, tone: 'purple' },
  ruby: { icon: Gem, tone: 'red' },
  platinum: { icon: Crown, tone: 'teal' },
  diamond: { icon: Crown, tone: 'text' },
};

export function TierBadge({ tier, size }: { tier: Tier; size: number }): ReactNode {
  return <IconTile {...TIER_LOOKS[tier]} size={size} />;
}
