import { type ReactNode, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { afterSheetCloses } from './overlays';
import type { TopWindowProps } from './top-window-type';

/** Counts one that is still being taken down. */
let modals = 0;

function Presented({ onClose, children }: TopWindowProps): ReactNode {
  useLayoutEffect(() => {
    modals++;
    return () => afterSheetCloses(() => modals--);
  }, []);
  return (
    <Modal transparent supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

function Overlaid({ children }: TopWindowProps): ReactNode {
  // Presenting a modal does this by itself.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </FullWindowOverlay>
  );
}

/**
 * iOS drops a modal that opens while another is up or closing, and can leave one stuck on screen
 * when two close together. So only the first is a modal, over which a share sheet can still open.
 */
export function TopWindow(props: TopWindowProps): ReactNode {
  const [isFirst] = useState(() => modals === 0);
  return isFirst ? <Presented {...props} /> : <Overlaid {...props} />;
}
