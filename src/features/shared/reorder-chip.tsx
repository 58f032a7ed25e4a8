import { type Href, router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Chip } from '@/ui/controls/chip';

/** Apart from the list that it opens, whose drag libraries are large. */
export function ReorderChip({ href }: { href: Href }): ReactNode {
  const { t } = useText();
  return (
    <Chip icon={ArrowUpDown} label={t('habits.order.action')} onPress={() => router.push(href)} />
  );
}
