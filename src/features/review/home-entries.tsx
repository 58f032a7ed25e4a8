import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Notice } from '@/ui/layout/notice';

const openReview = (): void => router.push('/review');

export function ReviewNotice(): ReactNode {
  const { t } = useText();
  return (
    <Notice
      icon={CalendarCheck}
      tone="xp"
      text={t('review.ready')}
      action={{ label: t('review.open'), onPress: openReview }}
    />
  );
}

export function ReviewRow(): ReactNode {
  const { t } = useText();
  return (
    <Card rows>
      <ListRow
        icon={CalendarCheck}
        tone="xp"
        title={t('review.title')}
        subtitle={t('review.hint')}
        chevron
        onPress={openReview}
      />
    </Card>
  );
}
