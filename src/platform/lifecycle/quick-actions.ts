import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

export interface QuickAction {
  title: string;
  /** The name of an SF Symbol. */
  symbol: string;
  href: string;
}

let launchAction = QuickActions.initial;

/** What a long press on the app's icon offers. */
export function offerQuickActions(actions: QuickAction[]): void {
  const items = actions.map(({ title, symbol, href }) => ({
    id: href,
    title,
    icon: Platform.OS === 'ios' ? `symbol:${symbol}` : null,
  }));
  // Some Android launchers take no shortcuts, and the app works without them.
  QuickActions.setItems(items).catch(() => undefined);
}

/** Reports the action that started the app, once, and every later one. Returns how to stop. */
export function onQuickAction(open: (href: string) => void): () => void {
  if (launchAction) {
    open(launchAction.id);
    launchAction = undefined;
  }
  const subscription = QuickActions.addListener(({ id }) => open(id));
  return () => subscription.remove();
}
