import type { CaptureRecords } from '@/data/capture/records';
import type { Entry, Named } from '@/domain/capture/entries';
import type { Option } from '@/ui/segmented';

import type { FieldErrors } from '../shared/use-action';

export interface EditorProps<Edited extends Entry> {
  entry: Edited;
  records: CaptureRecords;
  errors: FieldErrors;
  onChange: (entry: Entry) => void;
}

export function optionsOf(
  records: (Named & { icon?: Option<string>['icon'] })[],
): Option<string>[] {
  return records.map(({ id, name, icon }) => ({ value: id, label: name, icon }));
}
