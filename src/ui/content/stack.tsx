import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { sharedStyle } from '../theme/shared-style';
import { themedStyles } from '../theme/theme';
import { space } from '../theme/tokens';

interface BoxProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

const rowLayout = sharedStyle(
  (columnGap: number, alignItems: BoxProps['align'], justifyContent: BoxProps['justify']) => ({
    columnGap,
    alignItems,
    justifyContent,
  }),
);
const columnLayout = sharedStyle(
  (gap: number, alignItems: BoxProps['align'], justifyContent: BoxProps['justify']) => ({
    gap,
    alignItems,
    justifyContent,
  }),
);

export function Row({
  gap = space.sm,
  align = 'center',
  justify,
  wrap,
  grow,
  style,
  ...rest
}: BoxProps & { wrap?: boolean }): ReactNode {
  const styles = useStyles();
  const layout = rowLayout(gap, align, justify);
  return (
    <View {...rest} style={[styles.row, wrap && styles.wrap, grow && styles.grow, layout, style]} />
  );
}

export function Column({
  gap = space.md,
  align,
  justify,
  grow,
  style,
  ...rest
}: BoxProps): ReactNode {
  const styles = useStyles();
  const layout = columnLayout(gap, align, justify);
  return <View {...rest} style={[grow && styles.grow, layout, style]} />;
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.line },
}));
