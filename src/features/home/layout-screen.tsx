import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { orderCards, showArea } from '@/data/areas/home/layout';
import { updateSettings } from '@/data/areas/settings/actions';
import { useAppContext } from '@/data/engine/live/live';
import { type HomeCard, isUsed, LIFE_AREAS, shownCards } from '@/domain/home-layout';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card, SectionHeader } from '@/ui/layout/card';
import { SwitchRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';

import { AREA_LOOKS } from '../shared/area-looks';
import { goBack } from '../shared/navigation';
import { StoredOrder } from '../shared/order-list';
import { useAction } from '../shared/use-action';

const CARD_LOOKS = {
  ...AREA_LOOKS,
  routines: { icon: 'sun', tone: 'habits' },
  missions: { icon: 'star', tone: 'xp' },
  review: { icon: CalendarCheck, tone: 'xp' },
} as const;

function AreaSwitches(): ReactNode {
  const { t } = useText();
  const { settings } = useAppContext();
  const show = useAction(showArea);
  const update = useAction(updateSettings);
  return (
    <Column style={styles.switches}>
      <Card rows title={t('home.layout.areas')}>
        {LIFE_AREAS.map((area) => (
          <SwitchRow
            key={area}
            {...AREA_LOOKS[area]}
            title={t(`home.layout.cards.${area}`)}
            value={isUsed(settings, area)}
            onChange={(isShown) => void show.run(area, isShown)}
          />
        ))}
        <SwitchRow
          {...CARD_LOOKS.missions}
          title={t('home.layout.xp')}
          value={!settings.hidesXp}
          onChange={(isShown) => void update.run({ hidesXp: !isShown })}
        />
      </Card>
      <Text variant="caption">{t('home.layout.nothingLost')}</Text>
      <SectionHeader title={t('home.layout.order')} />
    </Column>
  );
}

export function HomeLayoutScreen(): ReactNode {
  const { t } = useText();
  const { settings } = useAppContext();
  const order = useAction(orderCards);
  const cards = useMemo(
    () =>
      shownCards(settings).map((key) => ({
        key,
        title: t(`home.layout.cards.${key}`),
        ...CARD_LOOKS[key],
      })),
    [settings, t],
  );
  return (
    <Screen title={t('home.layout.title')} onBack={goBack} scroll={false}>
      <StoredOrder
        stored={cards}
        header={<AreaSwitches />}
        save={(keys) => order.run(keys as HomeCard[])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ switches: { paddingBottom: space.sm } });
