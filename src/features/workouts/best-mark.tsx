import Medal from 'lucide-react-native/icons/medal';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { Icon } from '@/ui/content/icon';
import { spring } from '@/ui/theme/motion';

/** The medal that stands for a best set's number. It springs in, and moves nothing around it. */
export function BestMark(): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => void spring(scale, 0.2, 1), [scale]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Icon icon={Medal} tone="warning" />
    </Animated.View>
  );
}
