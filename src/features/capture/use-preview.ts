import { useEffect, useMemo, useState } from 'react';

import { messagesAdded } from '@/data/areas/capture/messages';
import type { CaptureRecords } from '@/data/areas/capture/records';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Correction } from '@/domain/capture/corrections';
import type {
  CaptureContext,
  CapturedEntry,
  KnownDigits,
  MoneyEntry,
  Reading,
} from '@/domain/capture/entries';
import { type OfferKind, offersFor } from '@/domain/capture/offers';
import { parseLine } from '@/domain/capture/parse-line';
import { inSectionOf, type Place, readAt } from '@/domain/capture/place';
import { type Edit, type PreviewItem, previewOf, withEdit } from '@/domain/capture/preview';
import { recallCategories } from '@/domain/money/notes';
import { useText } from '@/i18n';
import { deviceLocale } from '@/platform/locale';
import { useLatest } from '@/ui/use-latest';

import { usePlace } from './use-place';
import type { SaidAt } from './use-said';

const WARM_UP_MS = 80;

interface Preview {
  context: CaptureContext;
  place: Place | null;
  reading: Reading;
  items: PreviewItem[];
  correct: (item: PreviewItem, edit: Edit) => void;
  restore: () => void;
  /** Takes a line that was not understood as this kind of entry, for as long as it is not. */
  takeAs: (kind: OfferKind) => void;
  /** How many of the pasted messages were added before. They have no item. */
  addedBefore: number;
  /** The charges beside the messages' sums that are not among the items, and how to put them there. */
  fees: MoneyEntry[];
  addFees: () => void;
  /** The accounts that the user has picked here for cards that messages name. */
  assigned: KnownDigits[];
  assign: (card: KnownDigits) => void;
}

function identityOf(entry: CapturedEntry): string {
  return ('message' in entry && entry.message?.identity) || '';
}

export function usePreview(
  text: string,
  { today, time }: SaidAt,
  records: CaptureRecords,
): Preview {
  const { t, format, language } = useText();
  const { settings } = useAppContext();
  const { baseCurrency, weekStart, monthStartDay } = settings;
  const [corrections, setCorrections] = useState<Correction[]>([]);
  const [picked, takeAs] = useState<OfferKind | null>(null);
  const place = usePlace(records.projects);
  const [assigned, setAssigned] = useState<KnownDigits[]>([]);
  const [hasFees, setHasFees] = useState(false);
  const context = useMemo<CaptureContext>(
    () => ({
      ...records,
      today,
      language,
      baseCurrency,
      weekStart,
      monthStartDay,
      region: deviceLocale().region,
      marks: format.marks,
      recall: recallCategories(records.notes),
      knownDigits: [...assigned, ...records.knownDigits],
    }),
    [records, today, language, baseCurrency, weekStart, monthStartDay, format, assigned],
  );
  // The first line ever read builds the vocabulary, which is better done before the first key.
  const warmUp = useLatest(() =>
    parseLine(t('capture.examples.several.line'), { ...context, time }),
  );
  useEffect(() => {
    const timer = setTimeout(warmUp, WARM_UP_MS);
    return () => clearTimeout(timer);
  }, [warmUp]);
  const timed = useMemo(() => ({ ...context, time }), [context, time]);
  const reading = useMemo(() => {
    const parsed = parseLine(text, timed);
    if (hasFees && parsed.pasted) {
      return { ...parsed, entries: [...parsed.entries, ...parsed.pasted.fees] };
    }
    const offer =
      picked && !parsed.entries[0] && !parsed.question && !parsed.pasted
        ? offersFor(text, timed).get(picked)
        : undefined;
    return offer
      ? { ...parsed, entries: [offer], sources: [text] }
      : readAt(place, text, parsed, timed);
  }, [text, timed, picked, place, hasFees]);
  const added = new Set(useLive(messagesAdded, reading.entries.map(identityOf).filter(Boolean)));
  const items = previewOf(reading.entries, corrections, context, records).map((item) => ({
    ...item,
    entry: inSectionOf(place, item.entry),
  }));
  const fresh = items.filter(({ entry }) => !added.has(identityOf(entry)));
  if (text === '' && (picked || corrections[0] || hasFees)) {
    setHasFees(false);
    takeAs(null);
    setCorrections([]);
  }
  return {
    context: timed,
    place,
    reading,
    items: fresh,
    addedBefore: items.length - fresh.length,
    fees: hasFees ? [] : (reading.pasted?.fees ?? []),
    addFees: () => setHasFees(true),
    assigned,
    assign: (card) => setAssigned((current) => [card, ...current]),
    correct: (item, edit) =>
      setCorrections((current) => withEdit(reading.entries, current, item, edit)),
    restore: () => setCorrections((current) => current.filter(({ changes }) => changes)),
    takeAs,
  };
}
