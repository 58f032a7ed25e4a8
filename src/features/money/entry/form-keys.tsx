import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/ui/content/stack';
import { Button, IconButton } from '@/ui/controls/button';
import { useLargeText } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

export interface FormAction {
  label: string;
  onPress: () => void;
}

export interface FormActions {
  save: FormAction;
  secondary?: FormAction;
  remove?: FormAction;
}

interface FormKeysProps extends FormActions {
  /** Null while the phone's keyboard is up. */
  keypad: ReactNode;
  /** Saves a row's height by standing Save at the keypad's side. */
  isBeside: boolean;
}

/** The keypad and the form's buttons. */
export function FormKeys({ keypad, isBeside, save, secondary, remove }: FormKeysProps): ReactNode {
  const isLarge = useLargeText();
  if (keypad && isBeside && !secondary) {
    return (
      <Row align="stretch" gap={space.xs}>
        <View style={styles.keypad}>{keypad}</View>
        <Column gap={space.xs} style={styles.side}>
          {remove && (
            <IconButton {...remove} icon={Trash} tone="danger" style={styles.sideRemove} />
          )}
          <Button {...save} small grow style={styles.sideSave} />
        </Column>
      </Row>
    );
  }
  return (
    <>
      {keypad}
      <Row align="stretch" wrap={isLarge && !!secondary} style={styles.buttons}>
        {remove && <IconButton {...remove} icon={Trash} tone="danger" style={styles.remove} />}
        {secondary && <Button {...secondary} grow variant="secondary" />}
        <Button {...save} grow />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  keypad: { flex: 1 },
  side: { width: 76, paddingBottom: space.xs },
  sideRemove: { width: 'auto' },
  sideSave: { paddingHorizontal: 0 },
  buttons: { rowGap: space.sm },
  remove: { width: 52, height: 'auto' },
});
