import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import type { MoneyEntry } from '@/domain/capture/entries';
import { useText } from '@/i18n';
import { Notice } from '@/ui/layout/notice';

const FEES_SHOWN = 5;

interface MessageNoticesProps {
  notices: number;
  added: number;
  fees: MoneyEntry[];
  onAddFees: () => void;
}

/** What became of the pasted messages that add nothing. */
export function MessageNotices({
  notices,
  fees,
  added,
  onAddFees,
}: MessageNoticesProps): ReactNode {
  const { t } = useText();
  const listed =
    fees
      .slice(0, FEES_SHOWN)
      .map(({ amount, currency }) => `${amount} ${currency}`)
      .join(' · ') + (fees.length > FEES_SHOWN ? '…' : '');
  return (
    <>
      {added > 0 && <Notice icon={Check} text={t('capture.messages.added', { count: added })} />}
      {notices > 0 && (
        <Notice icon={ShieldCheck} text={t('capture.messages.notices', { count: notices })} />
      )}
      {fees.length > 0 && (
        <Notice
          tone="warning"
          text={t('capture.messages.fees', { fees: listed })}
          action={{ label: t('capture.messages.addFees'), onPress: onAddFees }}
        />
      )}
    </>
  );
}
