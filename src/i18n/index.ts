import { createContext, useContext } from 'react';
import { create } from 'zustand';

import type { Language } from '@/domain/settings';

import { withHiddenAmounts, type Wording, wordingFor } from './wording';

export type { Translate } from './translate';
export type { Wording } from './wording';

interface Wordings {
  inFull: Wording;
  /** The same object, unless the user hides amounts. */
  shown: Wording;
}

function wordingsOf(inFull: Wording, areAmountsHidden: boolean): Wordings {
  return { inFull, shown: areAmountsHidden ? withHiddenAmounts(inFull) : inFull };
}

const useWordings = create<Wordings>(() => wordingsOf(wordingFor('en', null), false));

/** True where amounts are entered or confirmed, which cannot be done unseen. */
export const AmountsInFull = createContext(false);

/** Text and formats in the current language. The component draws again when that changes. */
export function useText(): Wording {
  const isInFull = useContext(AmountsInFull);
  return useWordings(({ inFull, shown }) => (isInFull ? inFull : shown));
}

/** `useText` for code outside React. */
export function currentText(): Wording {
  return useWordings.getState().shown;
}

export function setLocale(language: Language, region: string | null, hour12?: boolean): void {
  const next = wordingFor(language, region, hour12);
  useWordings.setState(({ inFull, shown }) => wordingsOf(next, shown !== inFull));
}

export function setAmountsHidden(areHidden: boolean): void {
  useWordings.setState(({ inFull }) => wordingsOf(inFull, areHidden));
}
