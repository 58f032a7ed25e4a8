import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Mic from 'lucide-react-native/icons/mic';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactNode, useState } from 'react';

import { updateSettings } from '@/data/areas/settings/actions';
import { useAppContext } from '@/data/engine/live/live';
import { THEME_CHOICES } from '@/domain/appearance';
import { LANGUAGES, type Settings, SPEECH_LANGUAGES } from '@/domain/settings';
import { useText } from '@/i18n';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { CurrencyPicker } from '@/ui/pickers/currency-picker';
import { OptionPicker, type PickerProps } from '@/ui/pickers/option-picker';

import { useAction } from '../shared/use-action';

type Name = 'language' | 'speechLanguage' | 'baseCurrency' | 'weekStart' | 'weightUnit' | 'theme';

export function GeneralSection(): ReactNode {
  const { t } = useText();
  const { settings } = useAppContext();
  const update = useAction(updateSettings);
  const [open, setOpen] = useState<Name | null>(null);

  const row = (name: Name) => ({
    title: t(`settings.${name}`),
    chevron: true,
    onPress: () => setOpen(name),
  });
  const picker = <Key extends Name>(name: Key): Required<PickerProps<Settings[Key]>> => ({
    title: t(`settings.${name as Name}`),
    value: settings[name],
    onChange: (value) => void update.run({ [name]: value }),
    onClose: () => setOpen(null),
  });
  const named = <Value extends 'monday' | 'sunday' | 'kg' | 'lb'>(values: Value[]) =>
    values.map((value) => ({
      value,
      label: t(`settings.${value as 'monday' | 'sunday' | 'kg' | 'lb'}`),
    }));
  const speechName = (value: Settings['speechLanguage']): string =>
    t(value === 'app' ? 'settings.appLanguage' : `settings.languages.${value}`);

  return (
    <>
      <SectionHeader title={t('settings.general')} />
      <Card rows>
        <ListRow
          {...row('language')}
          icon="languages"
          tone="xp"
          detail={t(`settings.languages.${settings.language}`)}
        />
        <ListRow
          {...row('speechLanguage')}
          icon={Mic}
          tone="xp"
          detail={speechName(settings.speechLanguage)}
        />
        <ListRow
          {...row('baseCurrency')}
          icon="coins"
          tone="money"
          detail={settings.baseCurrency}
        />
        <ListRow
          {...row('weekStart')}
          icon={Calendar}
          tone="tasks"
          detail={t(`settings.${settings.weekStart}`)}
        />
        <ListRow
          {...row('weightUnit')}
          icon="dumbbell"
          tone="workouts"
          detail={settings.weightUnit}
        />
        <ListRow
          {...row('theme')}
          icon={SunMoon}
          tone="yellow"
          detail={t(`settings.themes.${settings.theme}`)}
        />
        <ListRow
          icon="house"
          tone="habits"
          title={t('home.layout.title')}
          subtitle={t('home.layout.about')}
          chevron
          onPress={() => router.push('/home-layout')}
        />
      </Card>
      {open === 'language' && (
        <OptionPicker
          {...picker('language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        />
      )}
      {open === 'speechLanguage' && (
        <OptionPicker
          {...picker('speechLanguage')}
          options={SPEECH_LANGUAGES.map((value) => ({ value, label: speechName(value) }))}
        />
      )}
      {open === 'theme' && (
        <OptionPicker
          {...picker('theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        />
      )}
      {open === 'baseCurrency' && <CurrencyPicker {...picker('baseCurrency')} />}
      {open === 'weekStart' && (
        <OptionPicker {...picker('weekStart')} options={named(['monday', 'sunday'])} />
      )}
      {open === 'weightUnit' && (
        <OptionPicker {...picker('weightUnit')} options={named(['kg', 'lb'])} />
      )}
    </>
  );
}
