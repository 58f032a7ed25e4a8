import { useEffect, useMemo, useState } from 'react';

import type { CaptureRecords } from '@/data/areas/capture/records';
import { useAppContext } from '@/data/engine/live/live';
import type { TimeOfDay } from '@/domain/calendar/days';
import type { CaptureContext, CapturedEntry, Reading } from '@/domain/capture/entries';
import { parseLine } from '@/domain/capture/parse-line';
import { type Corrections, type PreviewItem, previewOf } from '@/domain/capture/preview';
import { recallCategories } from '@/domain/money/notes';
import { useText } from '@/i18n';
import { deviceLocale } from '@/platform/locale';
import { useLatest } from '@/ui/use-latest';

const WARM_UP_MS = 80;

interface Preview {
  reading: Reading;
  items: PreviewItem[];
  /** Null removes the entry. */
  correct: (key: string, entry: CapturedEntry | null) => void;
  restore: () => void;
}

export function usePreview(text: string, time: TimeOfDay, records: CaptureRecords): Preview {
  const { t, format, language } = useText();
  const { today, settings } = useAppContext();
  const { baseCurrency } = settings;
  const [corrections, setCorrections] = useState<Corrections>({});
  const context = useMemo<CaptureContext>(
    () => ({
      ...records,
      today,
      language,
      baseCurrency,
      region: deviceLocale().region,
      marks: format.marks,
      recall: recallCategories(records.notes),
    }),
    [records, today, language, baseCurrency, format],
  );
  // The first line ever read builds the vocabulary, which is better done before the first key.
  const warmUp = useLatest(() =>
    parseLine(t('capture.examples.several.line'), { ...context, time }),
  );
  useEffect(() => {
    const timer = setTimeout(warmUp, WARM_UP_MS);
    return () => clearTimeout(timer);
  }, [warmUp]);
  const reading = useMemo(() => parseLine(text, { ...context, time }), [text, time, context]);
  return {
    reading,
    items: previewOf(reading.entries, corrections, context, records.defaultAccountId),
    correct: (key, entry) => setCorrections((current) => ({ ...current, [key]: entry })),
    restore: () =>
      setCorrections((current) =>
        Object.fromEntries(Object.entries(current).filter(([, entry]) => entry)),
      ),
  };
}
