import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type TextInput,
  type TextInputKeyPressEvent,
  type TextStyle,
} from 'react-native';

import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { FieldError } from '@/ui/controls/field';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { TextField } from '@/ui/controls/text-field';
import { useKeyboardUp } from '@/ui/layout/use-keyboard-up';
import { space } from '@/ui/theme/tokens';

import { BarButton } from '../../shared/bar-controls';
import { FieldChips } from './field-chips';
import { ListPreview } from './list-preview';
import type { TaskLine } from './use-task-line';

const MOST_ROWS = 3;

// A phone's field grows with its text. A browser's has `rows`, and scrolls along a long line.
const FIELD = Platform.select({
  web: { whiteSpace: 'pre', overflowX: 'hidden' } as TextStyle,
  default: { maxHeight: 96 },
});

interface AddFieldProps {
  line: TaskLine;
  input: RefObject<TextInput | null>;
  placeholder: string;
  autoFocus?: boolean;
  /** Stands in for the Add button while the field is empty. */
  idle?: ReactNode;
  /** A last chip. */
  extra?: ReactNode;
}

/**
 * Enter saves and keeps the keyboard, so that several tasks can be typed in a row. The field takes
 * several lines only so that a pasted list keeps its own.
 */
export function AddField({
  line,
  input,
  placeholder,
  autoFocus,
  idle,
  extra,
}: AddFieldProps): ReactNode {
  const { t } = useText();
  const { text, count } = line;
  // The field must stay in sight above the keyboard, however many chips there are.
  const maxHeight = useWindowDimensions().height * (useKeyboardUp() ? 0.2 : 0.3);

  function add(): void {
    ignoreSecondTap();
    input.current?.focus();
    void line.submit();
  }

  // In a browser, a field of several lines submits only by losing the focus.
  function submitOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as {
      key: string;
      shiftKey?: boolean;
      isComposing?: boolean;
    };
    if (key === 'Enter' && !shiftKey && !isComposing) {
      event.preventDefault();
      void line.submit();
    }
  }

  const onWeb = Platform.OS === 'web' && {
    onKeyPress: submitOnEnter,
    rows: Math.min(MOST_ROWS, text.split('\n').length),
  };
  return (
    <Column gap={space.xs}>
      {count > 0 && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight }}
          contentContainerStyle={styles.guesses}
        >
          {count > 1 && <ListPreview count={count} lines={line.preview} />}
          <FieldChips line={line} extra={extra} />
        </ScrollView>
      )}
      <FieldError error={line.error} />
      <Row align="flex-end">
        <TextField
          {...onWeb}
          ref={input}
          grow
          compact
          hideLabel
          multiline
          label={t('tasks.add.label')}
          placeholder={placeholder}
          autoFocus={autoFocus}
          returnKeyType="done"
          submitBehavior="submit"
          aria-invalid={line.error !== undefined}
          maxFontSizeMultiplier={1.25}
          value={text}
          style={FIELD}
          onFocus={line.prepare}
          onChangeText={line.type}
          onSubmitEditing={line.submit}
        />
        {count > 0 ? (
          <BarButton
            icon={ArrowUp}
            tone="tasks"
            label={t('tasks.add.submit', { count })}
            onPress={add}
          />
        ) : (
          idle
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ guesses: { gap: space.xs } });
