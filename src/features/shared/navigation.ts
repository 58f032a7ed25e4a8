import { type Href, router } from 'expo-router';

import { cardIdOf } from '@/domain/money/ahead/card-cycle';
import type { LimitName } from '@/domain/plans/limits';

/** After a deep link or a reload there may be nothing to go back to, so it goes to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallback);
  }
}

/** Closes whatever is open over the tabs. */
export function goHome(): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate('/');
}

/** Where a bill is seen and paid: a statement on its card, and any other in its own form. */
export function billHref(id: string): Href {
  const cardId = cardIdOf(id);
  return cardId
    ? { pathname: '/account', params: { id: cardId } }
    : { pathname: '/occurrence-form', params: { id } };
}

/** The page of a purchase in instalments. */
export function planHref(id: string): Href {
  return { pathname: '/instalment-plan', params: { id } };
}

/** Opens over the current screen, which keeps its state. */
export function openPaywall(limit?: LimitName, reason?: 'readOnly'): void {
  router.push({
    pathname: '/paywall',
    params: { ...(limit && { limit }), ...(reason && { reason }) },
  });
}
