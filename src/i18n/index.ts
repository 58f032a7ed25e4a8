import { create } from 'zustand';

import type { Language } from '@/domain/settings';

import { type Wording, wordingFor } from './wording';

export type { Translate } from './translate';
export type { Wording } from './wording';

const useWording = create<Wording>(() => wordingFor('en', null));

/** Text and formats in the current language. The component draws again when that changes. */
export function useText(): Wording {
  return useWording();
}

/** `useText` for code outside React. */
export function currentText(): Wording {
  return useWording.getState();
}

export function setLocale(language: Language, region: string | null, hour12?: boolean): void {
  useWording.setState(wordingFor(language, region, hour12), true);
}
