import { type ReactNode, useState } from 'react';
import { Platform, TextInput, useWindowDimensions, View } from 'react-native';

import { type Minor, ZERO } from '@/domain/money/amount';
import {
  hasArithmetic,
  MAX_EXPRESSION_LENGTH,
  withKeypadOperators,
} from '@/domain/money/arithmetic';
import type { Currency } from '@/domain/money/currency';
import { useText } from '@/i18n';
import type { NumberFormats } from '@/i18n/number-formats';
import { Text } from '@/ui/content/text';
import { themedStyles, useWide } from '@/ui/theme/theme';
import { COLUMN_WIDTH, GUTTER } from '@/ui/theme/tokens';

const LARGEST = 56;
const LARGEST_COMPACT = 40;
const SMALLEST = 20;
const GLYPH_WIDTH = 0.64;

interface AmountDisplayProps {
  text: string;
  /** What the text works out to, or 0. */
  amount: Minor;
  currency: Currency;
  compact: boolean;
  invalid: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** What has been typed so far, with the symbol and the grouping that the finished amount will have. */
function dressed(text: string, currency: Currency, format: NumberFormats): string {
  const [, whole = '', mark = '', fraction = ''] = /^(\d{1,15})([.,]?)(\d*)$/.exec(text) ?? [];
  const isPlain = whole !== '' && (mark === '' || mark === format.marks.decimal);
  const typed = isPlain ? format.number(Number(whole)) + mark + fraction : text;
  return format.money(ZERO, currency, { whole: true }).replace('0', () => typed || '0');
}

/** An unseen text field lies over the figure, so that keyboards, pasting and screen readers work. */
export function AmountDisplay({
  text,
  amount,
  currency,
  compact,
  invalid,
  onChangeText,
  onSubmit,
}: AmountDisplayProps): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const [focused, setFocused] = useState(false);
  const wide = useWide();
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * GUTTER;
  const isSum = hasArithmetic(text);
  const figure = isSum ? format.money(amount, currency) : dressed(text, currency, format);
  const largest = compact ? LARGEST_COMPACT : LARGEST;
  const fontSize = Math.max(SMALLEST, Math.min(largest, room / (figure.length * GLYPH_WIDTH)));
  return (
    <View style={styles.box}>
      <Text tone="muted" align="center" numberOfLines={2} style={!compact && styles.sum}>
        {isSum ? text.replace(/[÷×−+]/g, ' $& ') : ''}
      </Text>
      <View style={[styles.figure, focused && wide && styles.focused]}>
        <Text
          variant="display"
          tone={text === '' ? 'muted' : 'text'}
          align="center"
          testID="entry-amount"
          maxFontSizeMultiplier={1}
          style={{ fontSize, letterSpacing: -fontSize / 36 }}
        >
          {figure}
        </Text>
      </View>
      <TextInput
        aria-label={t('common.amount')}
        aria-invalid={invalid}
        value={text}
        onChangeText={(typed) => onChangeText(withKeypadOperators(typed))}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={Platform.OS === 'web'}
        submitBehavior="submit"
        inputMode="none"
        maxLength={MAX_EXPRESSION_LENGTH}
        autoCorrect={false}
        autoComplete="off"
        selectTextOnFocus
        caretHidden
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { alignItems: 'center' },
  sum: { minHeight: 20 },
  figure: { maxWidth: '100%', borderBottomWidth: 2, borderColor: 'transparent' },
  focused: { borderColor: colors.money },
  // iOS neither touches nor reads out a view that is fully transparent.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: Platform.OS === 'web' ? 0 : 0.02,
    color: 'transparent',
    fontSize: 16,
  },
}));
