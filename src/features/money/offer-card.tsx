import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/ui/content/stack';
import { Button } from '@/ui/controls/button';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import type { Offer } from '@/ui/layout/notice';
import { space } from '@/ui/theme/tokens';

interface OfferCardProps extends ComponentProps<typeof ListRow> {
  yes: Offer;
  no: Offer;
}

/** Something that the app suggests. An answer takes it away, and the next may come in its place. */
export function OfferCard({ yes, no, testID, ...row }: OfferCardProps): ReactNode {
  const answer = ({ label, onPress }: Offer): Offer => ({
    label,
    onPress() {
      ignoreSecondTap();
      onPress();
    },
  });
  return (
    <Card testID={testID} gap={space.xs}>
      <ListRow {...row} style={styles.row} />
      <Row wrap style={styles.answers}>
        <Button small grow variant="tinted" {...answer(yes)} />
        <Button small grow variant="secondary" {...answer(no)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { marginTop: -space.xs }, answers: { rowGap: space.sm } });
