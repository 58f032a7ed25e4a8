import {
  MAX_FILE_ACCOUNTS,
  MAX_FILE_BYTES,
  MAX_ROWS,
  MAX_UNPACKED_BYTES,
  type Unreadable,
} from '@/domain/importing/unreadable';
import type { Wording } from '@/i18n';

const MEGABYTE = 1_000_000;

export function describeUnreadable({ t, format }: Wording, { reason, line }: Unreadable): string {
  return t(`importing.causes.${reason}`, {
    line,
    size: MAX_FILE_BYTES / MEGABYTE,
    unpacked: MAX_UNPACKED_BYTES / MEGABYTE,
    rows: format.number(MAX_ROWS),
    accounts: MAX_FILE_ACCOUNTS,
  });
}
