import { captureRecords } from '@/data/areas/capture/records';
import type { Capture } from '@/data/areas/capture/save';
import { parseLine } from '@/domain/capture/parse-line';
import { previewOf } from '@/domain/capture/preview';
import { recallCategories } from '@/domain/money/notes';

import type { TestApp } from './test-app';

/** What Confirm would save for this line, with every default taken. */
export async function captureOf(
  { store }: Pick<TestApp, 'store'>,
  text: string,
  source: Capture['source'] = 'voice',
): Promise<Capture> {
  const records = await store.read(captureRecords);
  const { settings, today } = store.context;
  const marks = { decimal: '.', group: ',' } as const;
  const recall = recallCategories(records.notes);
  const context = { ...records, ...settings, today, region: null, marks, recall };
  const items = previewOf(parseLine(text, context).entries, [], context, records);
  return { entries: items.map(({ entry }) => entry), source, marks };
}
