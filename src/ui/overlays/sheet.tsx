import { type ReactNode, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SceneFocused } from '../theme/theme';
import { space } from '../theme/tokens';
import { OverlayHost } from './overlay-host';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

export interface SheetProps extends SheetFrameProps {
  /** Leave it out to show the sheet for as long as it is mounted. */
  open?: boolean;
}

/**
 * It steps aside while another route, such as the paywall, covers its screen. So keep what the
 * user typed in the component that renders the sheet, not in the sheet's children.
 */
export function Sheet({ open = true, ...frame }: SheetProps): ReactNode {
  const focused = useContext(SceneFocused);
  const { top } = useSafeAreaInsets();
  return open && focused ? (
    <SheetFrame
      {...frame}
      above={<OverlayHost layer="sheet" snackbarAt={{ top: top + space.sm }} />}
    />
  ) : null;
}
