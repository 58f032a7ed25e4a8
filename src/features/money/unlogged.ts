import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';

import { unloggedWithin } from '@/data/areas/money/stated/differences';
import { useStore } from '@/data/engine/live/live';
import type { DayRange } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import type { IconSource } from '@/ui/content/icon';
import type { Tone } from '@/ui/theme/tokens';

interface UnloggedRow {
  title: string;
  icon: IconSource;
  tone: Tone;
  onPress: () => void;
}

/** The row of unlogged spending among categories. It has no entries, so it opens its account. */
export function useUnloggedRow({ from, to }: DayRange): UnloggedRow {
  const { t } = useText();
  const store = useStore();

  async function open(): Promise<void> {
    const stated = await store.read(unloggedWithin, { from, to });
    const [id, other] = new Set(stated.map(({ accountId }) => accountId));
    router.push(id && !other ? { pathname: '/account', params: { id } } : '/accounts');
  }

  return { title: t('money.stated.unlogged'), icon: Scale, tone: 'muted', onPress: open };
}
