import type { CaptureRecords } from '@/data/areas/capture/records';
import type { CapturedEntry, Named } from '@/domain/capture/entries';
import type { Option } from '@/ui/controls/segmented';

import type { FieldErrors } from '../shared/use-action';

export interface EditorProps<Edited extends CapturedEntry> {
  entry: Edited;
  records: CaptureRecords;
  errors: FieldErrors;
  onChange: (entry: CapturedEntry) => void;
}

export function optionsOf(
  records: (Named & { icon?: Option<string>['icon'] })[],
): Option<string>[] {
  return records.map(({ id, name, icon }) => ({ value: id, label: name, icon }));
}
