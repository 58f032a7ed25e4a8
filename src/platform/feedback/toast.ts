import { toast } from 'burnt';

const TOAST_SECONDS = 2;

/** The system's brief message. Android draws only a title, so it is one line of text. */
export function showToast(title: string, preset: 'done' | 'error' = 'done'): void {
  void toast({ title, preset, duration: TOAST_SECONDS, haptic: 'none', from: 'top' });
}
