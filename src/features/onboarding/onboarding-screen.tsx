import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

import { finishOnboarding } from '@/data/areas/settings/actions';
import { LIFE_AREAS } from '@/domain/home-layout';
import { isCurrency } from '@/domain/money/currency';
import { type RegionDefaults, regionDefaults } from '@/domain/region';
import { LANGUAGES } from '@/domain/settings';
import { useText } from '@/i18n';
import { deviceLocale } from '@/platform/locale';
import { Icon } from '@/ui/content/icon';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Field } from '@/ui/controls/field';
import { Segmented } from '@/ui/controls/segmented';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';
import { CurrencyField } from '@/ui/pickers/currency-picker';
import { space } from '@/ui/theme/tokens';

import { lookAround } from '../sample';
import { AREA_LOOKS } from '../shared/area-looks';
import { showLanguage } from '../shared/language';
import { useAction } from '../shared/use-action';
import { useExamplePrices } from '../shared/use-example-prices';

function devicePresets(): RegionDefaults {
  const { region, currency, startsOnSunday } = deviceLocale();
  const defaults = regionDefaults(region);
  return {
    ...defaults,
    baseCurrency: currency && isCurrency(currency) ? currency : defaults.baseCurrency,
    weekStart: (startsOnSunday ?? defaults.weekStart === 'sunday') ? 'sunday' : 'monday',
  };
}

/** Outlasts the screen, which goes while the sample or Restore is open. */
const useChosen = create<Partial<RegionDefaults>>(() => ({}));

export function OnboardingScreen(): ReactNode {
  const { t, language } = useText();
  const [presets] = useState(devicePresets);
  const choices = { ...presets, ...useChosen() };
  const prices = useExamplePrices(choices.baseCurrency);
  const finish = useAction(finishOnboarding);
  const footer = (
    <>
      <Button
        label={t('onboarding.start')}
        onPress={() => void finish.run({ ...choices, language })}
      />
      <Button
        variant="ghost"
        small
        label={t('onboarding.sample.offer')}
        onPress={() => void lookAround({ ...choices, language })}
      />
      <Row gap={6} justify="center">
        <Icon icon={ShieldCheck} tone="money" size={15} />
        <Text variant="caption">{t('onboarding.privacy')}</Text>
      </Row>
    </>
  );
  return (
    <Screen footer={footer}>
      <Column gap={space.lg} justify="center" style={styles.page}>
        <Column gap={space.sm}>
          <Text variant="title" level={1} style={styles.headline}>
            {t('onboarding.title')}
          </Text>
          <Text tone="muted">{t('onboarding.body')}</Text>
        </Column>
        <Card rows>
          {LIFE_AREAS.map((area) => (
            <ListRow
              key={area}
              {...AREA_LOOKS[area]}
              title={t(`onboarding.examples.${area}`, prices)}
            />
          ))}
        </Card>
        <Field label={t('settings.language')}>
          <Segmented
            label={t('settings.language')}
            options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
            value={language}
            onChange={showLanguage}
          />
        </Field>
        <CurrencyField
          label={t('settings.baseCurrency')}
          hint={t('settings.baseCurrencyHint')}
          value={choices.baseCurrency}
          onChange={(baseCurrency) => useChosen.setState({ baseCurrency })}
        />
        <Button
          variant="secondary"
          small
          label={t('backup.restore.atOnboarding')}
          onPress={() => router.push('/restore')}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  headline: { fontSize: 34, lineHeight: 40, letterSpacing: -1 },
});
