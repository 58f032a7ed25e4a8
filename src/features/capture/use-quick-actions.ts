import { router } from 'expo-router';
import { useEffect } from 'react';

import { useText } from '@/i18n';
import { offerQuickActions, onQuickAction } from '@/platform/lifecycle/quick-actions';

const SPEAK = '/capture?listen=1';
const TYPE = '/capture';

export function useQuickActions(): void {
  const { t } = useText();
  useEffect(() => {
    offerQuickActions([
      { title: t('capture.speak'), symbol: 'mic', href: SPEAK },
      { title: t('capture.field'), symbol: 'keyboard', href: TYPE },
    ]);
  }, [t]);
  useEffect(() => onQuickAction((href) => router.navigate(href === SPEAK ? SPEAK : TYPE)), []);
}
