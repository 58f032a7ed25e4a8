/** Lower case without accents, so that "CAFÉ" and "cafe" compare equal. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** For sorting days, times and ids, which need no language's rules. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** "Food · Cash · today". Parts that are empty, false or zero are left out. */
export function joinParts(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
