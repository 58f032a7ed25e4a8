import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { View } from 'react-native';

import { ControlFill, themedStyles } from '../theme/theme';
import { CARD_PADDING, radius } from '../theme/tokens';
import { useBodyPadding } from './screen';

const FROM_THE_TOP = { disabled: true };
// FlashList would otherwise draw and measure the first screenful two rows at a time.
const WHOLE_SCREENFUL = { initialDrawBatchSize: 16 };
const DRAW_AHEAD = 500;
const DRAW_AHEAD_AFTER_MS = 120;

/** The recycling body of a `<Screen scroll={false}>`. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  // The rows below the fold wait until those in sight have been shown.
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_AHEAD), DRAW_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <FlashList
      drawDistance={drawDistance}
      overrideProps={WHOLE_SCREENFUL}
      keyboardShouldPersistTaps="handled"
      // FlashList would otherwise keep a newly added first row above the fold.
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={useBodyPadding()}
      {...props}
    />
  );
}

/** One row's share of a card, so that a list's separate rows look like a single card. */
export function CardSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      <ControlFill value="raised">{children}</ControlFill>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slice: { backgroundColor: colors.card, paddingHorizontal: CARD_PADDING },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card, paddingTop: 6 },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    paddingBottom: 6,
  },
}));
