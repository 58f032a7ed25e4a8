import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import type { TopWindowProps } from './top-window-type';

/** A transparent window over the app and over any other such window. */
export function TopWindow({ title, onClose, children }: TopWindowProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
