import { create } from 'zustand';

import type { Language } from '@/domain/settings';

import { type Wording, withHiddenAmounts, wordingFor } from './wording';

export type { Translate } from './translate';
export type { Wording } from './wording';

interface Choice {
  inFull: Wording;
  areAmountsHidden: boolean;
}

let choice: Choice = { inFull: wordingFor('en', null), areAmountsHidden: false };

const useWording = create<Wording>(() => choice.inFull);

function choose(changes: Partial<Choice>): void {
  choice = { ...choice, ...changes };
  const { inFull, areAmountsHidden } = choice;
  useWording.setState(areAmountsHidden ? withHiddenAmounts(inFull) : inFull, true);
}

/** Text and formats in the current language. The component draws again when that changes. */
export function useText(): Wording {
  return useWording();
}

/** `useText` for code outside React. */
export function currentText(): Wording {
  return useWording.getState();
}

export function setLocale(language: Language, region: string | null, hour12?: boolean): void {
  choose({ inFull: wordingFor(language, region, hour12) });
}

export function setAmountsHidden(areAmountsHidden: boolean): void {
  choose({ areAmountsHidden });
}
