import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

export interface QuickAction {
  title: string;
  /** The name of an SF Symbol. */
  symbol: string;
  href: string;
}

/** What a long press on the app's icon offers on iOS. Android's shortcuts are links in its manifest. */
export function offerQuickActions(actions: QuickAction[]): void {
  if (Platform.OS !== 'ios') {
    return;
  }
  const items = actions.map(({ title, symbol, href }) => ({
    id: href,
    title,
    icon: `symbol:${symbol}`,
  }));
  QuickActions.setItems(items).catch(console.error);
}

/**
 * Returns how to stop. Under scenes the module is not told of the action that starts a closed app,
 * which therefore opens on Home.
 */
export function onQuickAction(open: (href: string) => void): () => void {
  const subscription = QuickActions.addListener(({ id }) => open(id));
  return () => subscription.remove();
}
