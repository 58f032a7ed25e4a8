import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { ChipTabs } from '@/ui/controls/chip';
import { Screen } from '@/ui/layout/screen';

import { SECTIONS } from './sections';
import { useWorthPrefetch } from './worth/use-worth-prefetch';

export function MoneyScreen(): ReactNode {
  const { t } = useText();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const { key, Body, add } = SECTIONS.find((section) => section.key === tab) ?? SECTIONS[0];
  useWorthPrefetch();
  const actions = (
    <>
      <IconButton
        icon="landmark"
        label={t('money.accounts.title')}
        onPress={() => router.push('/accounts')}
      />
      <IconButton
        icon={Search}
        label={t('money.list.search')}
        onPress={() => router.push('/transactions')}
      />
      <IconButton
        icon={Plus}
        variant="tinted"
        label={add?.label(t) ?? t('money.entry.add')}
        onPress={() => router.push(add?.href ?? '/transaction-form')}
      />
    </>
  );
  const tabs = (
    <ChipTabs
      label={t('money.sections')}
      options={SECTIONS.map((section) => ({ value: section.key, label: section.label(t) }))}
      value={key}
      onChange={(chosen) => router.setParams({ tab: chosen })}
    />
  );
  return (
    <Screen title={t('money.title')} accent="money" actions={actions} header={tabs} scroll={false}>
      <Body />
    </Screen>
  );
}
