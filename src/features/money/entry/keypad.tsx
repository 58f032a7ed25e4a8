import Backspace from 'lucide-react-native/icons/delete';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { BACKSPACE, OPERATORS } from '@/domain/money/arithmetic';
import { useText } from '@/i18n';
import { haptic } from '@/platform/feedback/haptics';
import { Icon } from '@/ui/content/icon';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { themedStyles } from '@/ui/theme/theme';
import { radius, space, TARGET } from '@/ui/theme/tokens';

/** The window's height from which the form can spread out. */
export const TALL_FROM = 800;
const TALL_KEY = 52;

export const Keypad = memo(function Keypad({
  onKey,
  onClear,
}: {
  onKey: (key: string) => void;
  onClear: () => void;
}): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const isTall = useWindowDimensions().height >= TALL_FROM;
  const [divide, multiply, subtract, add] = OPERATORS;
  const { decimal } = format.marks;
  const names: Record<string, string> = {
    [divide]: t('money.entry.keys.divide'),
    [multiply]: t('money.entry.keys.multiply'),
    [subtract]: t('money.entry.keys.subtract'),
    [add]: t('money.entry.keys.add'),
    [decimal]: t('money.entry.keys.decimal'),
    [BACKSPACE]: t('money.entry.keys.backspace'),
  };
  const rows = [
    ['7', '8', '9', divide],
    ['4', '5', '6', multiply],
    ['1', '2', '3', subtract],
    [decimal, '0', BACKSPACE, add],
  ];
  const gap = isTall ? space.sm : space.xs;

  function press(key: string): void {
    onKey(key);
    haptic('tap');
  }

  return (
    <Column role="group" aria-label={t('money.entry.keypad')} gap={gap} style={styles.pad}>
      {rows.map((keys) => (
        <Row key={keys[0]} gap={gap}>
          {keys.map((key, column) => (
            <Touchable
              key={key}
              label={names[key]}
              onPress={() => press(key)}
              onLongPress={key === BACKSPACE ? onClear : undefined}
              style={[styles.key, { height: isTall ? TALL_KEY : TARGET }]}
            >
              {key === BACKSPACE ? (
                <Icon icon={Backspace} tone="text" />
              ) : (
                <Text
                  variant="heading"
                  weight="medium"
                  tone={column === 3 ? 'muted' : 'text'}
                  maxFontSizeMultiplier={1.4}
                >
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  pad: { paddingBottom: space.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
