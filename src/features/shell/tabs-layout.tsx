import { Tabs } from 'expo-router/js-tabs';
import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { LivePaused } from '@/data/engine/live/live';
import { Accent, InTabs, SceneFocused, useWide } from '@/ui/theme/theme';

import { OUT_OF_SIGHT } from './out-of-sight';
import { TabBar, TABS } from './tab-bar';

const CurrentTab = createContext<string | undefined>(undefined);

/** The current tab stays live under a form, so that it is up to date when the form closes. */
function TabScene({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const current = useContext(CurrentTab) === name;
  const focused = useContext(SceneFocused);
  return (
    <LivePaused value={!current}>
      <SceneFocused value={focused && current}>
        <Accent value={TABS.find((tab) => tab.name === name)?.tone ?? 'xp'}>
          <View style={[styles.fill, !current && OUT_OF_SIGHT]}>{children}</View>
        </Accent>
      </SceneFocused>
    </LivePaused>
  );
}

export function TabsLayout(): ReactNode {
  const wide = useWide();
  return (
    <InTabs value>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        tabBar={(props) => <TabBar {...props} />}
        layout={({ state, children }) => (
          <CurrentTab value={state.routes[state.index]?.name}>{children}</CurrentTab>
        )}
        screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </InTabs>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
