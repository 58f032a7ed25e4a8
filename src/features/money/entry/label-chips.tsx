import Hash from 'lucide-react-native/icons/hash';
import { type ReactNode, useState } from 'react';

import { labelsInUse } from '@/data/areas/money/reports/labels';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';

import { TagsChip } from '../../shared/tag-picker';
import { PayeeChip } from '../payees/payee-picker';
import type { TransactionForm } from './use-entry';

/** The payee and the tags. Until any transaction has one, both wait behind a small button. */
export function LabelChips({
  entry: { draft, set, setPayee },
}: {
  entry: TransactionForm;
}): ReactNode {
  const { t } = useText();
  const inUse = useLive(labelsInUse);
  const [isAsked, setAsked] = useState(false);
  const { type, payeeId = null, payee, tagIds = null } = draft;
  if (!(isAsked || payeeId || payee || tagIds || inUse?.payee || inUse?.tag)) {
    return (
      <IconButton
        icon={Hash}
        variant="ghost"
        label={t('filing.payeeAndTags')}
        onPress={() => setAsked(true)}
      />
    );
  }
  return (
    <>
      {type !== 'transfer' && <PayeeChip value={payeeId} newName={payee} onChange={setPayee} />}
      <TagsChip value={tagIds} onChange={(ids) => set({ tagIds: ids })} />
    </>
  );
}
