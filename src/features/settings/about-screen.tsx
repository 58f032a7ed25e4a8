import Constants from 'expo-constants';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../shared/navigation';

export function AboutScreen(): ReactNode {
  const { t } = useText();
  const { name = '', version = '' } = Constants.expoConfig ?? {};
  return (
    <Screen title={t('settings.about.title')} onBack={() => goBack('/settings')}>
      <Card rows>
        <ListRow title={name} detail={t('settings.about.version', { version })} />
      </Card>
      <Notice icon={ShieldCheck} tone="money" text={t('settings.about.privacy')} />
      <SectionHeader title={t('settings.about.credits')} />
      <Card rows>
        <ListRow
          title={t('settings.about.rates')}
          subtitle={`${t('settings.about.ratesBody')} ${t('plans.ecb')}`}
        />
        {(['names', 'type', 'icons'] as const).map((credit) => (
          <ListRow
            key={credit}
            title={t(`settings.about.${credit}`)}
            subtitle={t(`settings.about.${credit}Body`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
