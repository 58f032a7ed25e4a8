import { MAX_TAGS, tagKey } from '../tags';
import { MAX_NAME_LENGTH } from '../validation';
import { MINUTES_A_DAY } from './schedule';

/** The sign starts a word, so an email address is none. "@5pm" is a time, and "@ 5" a price. */
const MARKED_WORD =
  /(^|\s)([@#])(?!\d{1,2}(?:[:.,]\d\d)?(?:[ap]m|h)?(?:\s|$))([^\s@#,;]*[^\s@#,;.!?:)])[,;]?/gi;
const LENGTH =
  /\s(?:for|durante|por)\s+(?=\d)(?:(\d{1,2}(?:[.,]\d\d?)?)\s?(?:hours?|horas?|hrs?|h)(?![a-z]))?(?:\s?(\d{1,4})\s?(?:minutes?|minutos?|mins?|m)\b|(\d\d)\b)?(?=\s|$)/i;

/**
 * Takes a line's tags out of it: each "@name", as Todoist writes them, and each "#name" that
 * `isTag` accepts, since in a task that sign otherwise names a project.
 */
export function takeTags(
  text: string,
  isTag: (name: string) => boolean = () => false,
): { rest: string; tags: string[] } {
  const tags: string[] = [];
  const rest = text.replace(MARKED_WORD, (whole: string, _space, sign: string, name: string) => {
    const fits = tags.length < MAX_TAGS && name.length <= MAX_NAME_LENGTH && tagKey(name) !== '';
    if (!fits || (sign === '#' && !isTag(name))) {
      return whole;
    }
    tags.push(name);
    return '';
  });
  return rest.trim() === '' ? { rest: text, tags: [] } : { rest: rest.trim(), tags };
}

/** Takes "for 45 min" or "durante 1h30" out of a line. */
export function takeDuration(text: string): { rest: string; durationMin: number | null } {
  const [words = '', hours, minutes, afterHours] = LENGTH.exec(text) ?? [];
  const durationMin = Math.round(
    Number(hours?.replace(',', '.') ?? 0) * 60 + Number(minutes ?? (hours && afterHours) ?? 0),
  );
  return durationMin > 0 && durationMin <= MINUTES_A_DAY
    ? { rest: text.replace(words, '').trim(), durationMin }
    : { rest: text, durationMin: null };
}
