import type { MoneyRow } from '../reading';
import { plainWords } from '../words';

/** Another money app's transactions, read as a bank's would be, with the cells they came from. */
export interface Register {
  header: string[];
  entries: { row: MoneyRow; cells: string[] }[];
}

/** Gives the cell under the first heading, in plain words, that fits. */
export function cellReader(header: string[], heading: RegExp): (cells: string[]) => string {
  const column = header.findIndex((text) => heading.test(plainWords(text)));
  return (cells) => cells[column] ?? '';
}

export const RECEIVING_ACCOUNT =
  /^((to|destination|target|transfer) account( name)?|account to|transfer to|cuenta (de )?destino)$/;

export const ADJUSTMENT =
  /^((starting|opening|initial) balance|saldo inicial|(reconciliation |manual )?balance adjustment|ajuste de saldo)\b/i;
