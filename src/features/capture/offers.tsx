import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import type { CaptureContext, CapturedEntry } from '@/domain/capture/entries';
import { type OfferKind, offersFor } from '@/domain/capture/offers';
import { useText } from '@/i18n';
import type { IconSource } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';

import { KIND_TONES } from './transcript';

const ICONS: Record<OfferKind, IconSource> = {
  slip: X,
  task: ListChecks,
  expense: 'coins',
  'new-habit': 'flame',
};

interface OffersProps {
  text: string;
  context: CaptureContext;
  /** The entry that the text is now, whose own kind is not offered. */
  insteadOf?: CapturedEntry;
  onPick: (kind: OfferKind, entry: CapturedEntry) => void;
}

/** What the text could be saved as, a tap each. */
export function Offers({ text, context, insteadOf, onPick }: OffersProps): ReactNode {
  const { t } = useText();
  const current = insteadOf && 'amount' in insteadOf ? 'expense' : insteadOf?.kind;
  const offers = [...offersFor(text, context)].filter(([, entry]) => entry.kind !== current);
  return (
    <Row wrap gap={6}>
      {offers.map(([kind, entry]) => {
        const habit = context.habits.find(({ id }) => 'habitId' in entry && id === entry.habitId);
        return (
          <Chip
            key={kind}
            icon={ICONS[kind]}
            tone={KIND_TONES[entry.kind]}
            label={t(`capture.offers.${kind}`, { name: habit?.name ?? '' })}
            onPress={() => onPick(kind, entry)}
          />
        );
      })}
    </Row>
  );
}
