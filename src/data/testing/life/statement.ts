import type { Prepared } from '@/data/transfer/importing/preview';
import { readSample } from '@/domain/importing/testing';

/** A bank's file of `day,payee,out,in` lines, ready to be imported into an account in dollars. */
export async function preparedStatement(
  accountId: string,
  lines: string[],
  revived: number[] = [],
): Promise<Prepared> {
  return {
    fileName: 'Bank.csv',
    reading: await readSample(['Date,Payee,Debit,Credit', ...lines].join('\n')),
    targets: [{ label: '', accountId, name: '', kind: 'bank', currency: 'USD', isOpen: false }],
    separate: [],
    revived,
    open: [],
  };
}
