import { Toaster as BurntToaster } from 'burnt/web';
import { type ReactNode, useContext } from 'react';

import { useText } from '@/i18n';

import { font } from '../theme/fonts';
import { CurrentTheme } from '../theme/theme';
import { GUTTER, radius } from '../theme/tokens';

const STAGE_STYLE = {
  insetInline: GUTTER,
  pointerEvents: 'none',
  transform: 'none',
  width: 'auto',
} as const;

const TOAST_STYLE = {
  ...(font('medium') as { fontFamily: string; fontWeight: string }),
  border: 'none',
  borderRadius: radius.control,
  fontSize: '0.875rem',
  insetInline: 0,
  marginInline: 'auto',
  maxWidth: '100%',
  padding: '12px 16px',
  pointerEvents: 'none',
  width: 'fit-content',
} as const;

export function Toaster(): ReactNode {
  const { t } = useText();
  const { scheme, colors } = useContext(CurrentTheme);
  return (
    <BurntToaster
      theme={scheme}
      position="top-center"
      visibleToasts={1}
      containerAriaLabel={t('shell.notifications')}
      style={STAGE_STYLE}
      toastOptions={{ style: { ...TOAST_STYLE, background: colors.selected, color: colors.text } }}
    />
  );
}
