import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

import { haptic } from '@/platform/feedback/haptics';
import { hideSystemToast, showSystemToast } from '@/platform/feedback/toast';

import type { IconSource } from '../content/icon';
import type { Offer } from '../layout/notice';
import type { Tone } from '../theme/tokens';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface MenuItem extends Offer {
  icon?: IconSource;
  detail?: string;
  destructive?: boolean;
  disabled?: boolean;
}

export interface Menu {
  title: string;
  /** Falsy entries are left out, so an item can be written as `canEdit && {…}`. */
  items: (MenuItem | false | null | undefined)[];
}

export interface Snack {
  message: string;
  /** Such as the XP that was earned. */
  badge?: string;
  action?: Offer;
}

export interface Celebration {
  title: string;
  message?: string;
  icon: IconSource;
  tone?: Tone;
}

interface Overlays {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  menu: Menu | null;
  snack: Snack | null;
  celebration: Celebration | null;
}

const SNACK_MS = 6000;
const CELEBRATION_MS = 2800;
const IOS_DISMISSAL_MS = 80;

export const useOverlays = create<Overlays>(() => ({
  question: null,
  menu: null,
  snack: null,
  celebration: null,
}));

/** iOS refuses to present a sheet while another is still being taken down. */
export function afterSheetCloses(next: () => void): void {
  if (Platform.OS === 'ios') {
    setTimeout(next, IOS_DISMISSAL_MS);
  } else {
    next();
  }
}

/** Asks before something that cannot be undone. */
export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useOverlays.setState({ question: null });
      afterSheetCloses(() => resolve(confirmed));
    }
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export function showMenu(menu: Menu): void {
  useOverlays.setState({ menu });
}

function showBriefly<Key extends 'snack' | 'celebration'>(
  key: Key,
  value: Overlays[Key],
  milliseconds: number,
): void {
  useOverlays.setState({ [key]: value });
  setTimeout(() => {
    if (useOverlays.getState()[key] === value) {
      useOverlays.setState({ [key]: null });
    }
  }, milliseconds);
}

/** One message shows at a time: a toast takes the snackbar's place, and the other way round. */
export function showToast(title: string, preset: 'done' | 'error' = 'done'): void {
  hideSnackbar();
  showSystemToast(title, preset);
}

export function showSnackbar(snack: Snack): void {
  hideSystemToast();
  showBriefly('snack', snack, SNACK_MS);
  AccessibilityInfo.announceForAccessibility(snack.message);
}

export function hideSnackbar(): void {
  useOverlays.setState({ snack: null });
}

/** A moment for a new level or a personal best. It takes no touches and leaves by itself. */
export function celebrate(celebration: Celebration): void {
  showBriefly('celebration', celebration, CELEBRATION_MS);
  AccessibilityInfo.announceForAccessibility(celebration.title);
  haptic('success');
}
