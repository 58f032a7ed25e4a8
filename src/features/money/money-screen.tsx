import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';
import { SceneFocused } from '@/ui/theme/theme';

import { useAheadPrefetch } from './ahead/ahead-section';
import { openSection, type SectionKey } from './open-section';
import { sectionAt, VIEWS } from './sections';
import { useWorthPrefetch } from './worth/use-worth-prefetch';

/** Sections are no routes, so Android's back button has to be told where it leads. */
function useBackTo(view: SectionKey | null): void {
  const isFocused = useContext(SceneFocused);
  useEffect(() => {
    if (!view || !isFocused || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      openSection(view);
      return true;
    });
    return () => subscription.remove();
  }, [view, isFocused]);
}

export function MoneyScreen(): ReactNode {
  const { t } = useText();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const { view, title, Body, add } = sectionAt(tab);
  useBackTo(title ? view : null);
  useWorthPrefetch();
  useAheadPrefetch();
  const actions = (
    <>
      {!title && (
        <IconButton
          icon={Search}
          label={t('money.list.search')}
          onPress={() => router.push('/transactions')}
        />
      )}
      <IconButton
        icon={Plus}
        variant="tinted"
        label={add?.label(t) ?? t('money.entry.add')}
        onPress={() => router.push(add?.href ?? '/transaction-form')}
      />
    </>
  );
  const tabs = (
    <Segmented
      tabs
      label={t('money.sections')}
      options={VIEWS.map((value) => ({ value, label: t(`ahead.views.${value}`) }))}
      value={view}
      onChange={openSection}
    />
  );
  return (
    <Screen
      title={title?.(t) ?? t('money.title')}
      accent="money"
      onBack={title && (() => openSection(view))}
      actions={actions}
      header={tabs}
      scroll={false}
    >
      <Body />
    </Screen>
  );
}
