import { type Href, router } from 'expo-router';

import type { LimitName } from '@/domain/plans/limits';

/** After a deep link or a reload there may be nothing to go back to, so it goes to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallback);
  }
}

/** Opens over the current screen, which keeps its state. */
export function openPaywall(limit?: LimitName, reason?: 'readOnly'): void {
  router.push({
    pathname: '/paywall',
    params: { ...(limit && { limit }), ...(reason && { reason }) },
  });
}
