import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, type TextInputKeyPressEvent, type TextStyle } from 'react-native';

import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { TextField, type TextFieldProps } from '@/ui/controls/text-field';
import { space } from '@/ui/theme/tokens';

/** About what one row of the field holds on a phone. */
const ROW_LENGTH = 30;
const MAX_HEIGHT = 112;

interface BrowserKey {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
}

interface LineFieldProps extends Pick<TextFieldProps, 'error' | 'placeholder' | 'onChangeText'> {
  value: string;
  onSubmit: () => void;
  onSpeak: () => void;
}

/** Enter submits it, as in a field of one line, but what is pasted keeps its line breaks. */
export function LineField({ onSubmit, onSpeak, ...field }: LineFieldProps): ReactNode {
  const { t } = useText();

  // In a browser, a field of several lines submits only by giving up its focus.
  function submitOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as BrowserKey;
    if (key === 'Enter' && !shiftKey && !isComposing) {
      event.preventDefault();
      onSubmit();
    }
  }

  const browser = { onKeyPress: submitOnEnter, rows: field.value.length > ROW_LENGTH ? 3 : 1 };
  return (
    <TextField
      {...field}
      {...(Platform.OS === 'web' && browser)}
      autoFocus
      hideLabel
      multiline
      label={t('capture.field')}
      returnKeyType="done"
      submitBehavior="submit"
      autoComplete="off"
      onSubmitEditing={onSubmit}
      style={styles.input}
      suffix={
        <IconButton
          icon={Mic}
          variant="ghost"
          tone="xp"
          label={t('capture.speak')}
          onPress={onSpeak}
          style={styles.mic}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 46,
    maxHeight: MAX_HEIGHT,
    textAlignVertical: 'center',
    ...Platform.select({ web: { fieldSizing: 'content', lineHeight: 22 } as TextStyle }),
  },
  mic: { marginRight: -space.md },
});
