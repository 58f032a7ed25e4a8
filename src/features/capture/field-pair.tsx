import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/ui/content/stack';
import { useFontScale } from '@/ui/theme/text-size';
import { space } from '@/ui/theme/tokens';

const MIN_FIELD_WIDTH = 150;

/** Side by side where both fit, and one above the other on a narrow phone or with large text. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const fontScale = useFontScale();
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row wrap align="flex-start" style={{ rowGap: space.md }}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </Row>
  );
}
