export const LIFE_AREAS = ['money', 'tasks', 'habits', 'workouts'] as const;
export type LifeArea = (typeof LIFE_AREAS)[number];

/** Home's cards in their first order, each with what it shows. */
const SUBJECT_OF_CARD = {
  money: 'money',
  habits: 'habits',
  routines: 'habits',
  tasks: 'tasks',
  workouts: 'workouts',
  missions: 'xp',
  review: null,
} as const;
export type HomeCard = keyof typeof SUBJECT_OF_CARD;

/** Which parts of the app someone uses. The others keep their records, and only leave the screen. */
export interface Uses {
  hiddenAreas: readonly LifeArea[];
  hidesXp: boolean;
}

export function isUsed(uses: Uses, subject: LifeArea | 'xp' | null): boolean {
  return subject === 'xp' ? !uses.hidesXp : !uses.hiddenAreas.some((area) => area === subject);
}

/** Every card, in the order chosen. One that the choice does not name comes after those that it does. */
function orderedCards(chosen: readonly string[]): HomeCard[] {
  const cards = new Set([...chosen, ...Object.keys(SUBJECT_OF_CARD)]);
  return [...cards].filter((card): card is HomeCard => Object.hasOwn(SUBJECT_OF_CARD, card));
}

export function shownCards(settings: Uses & { homeCards: readonly string[] }): HomeCard[] {
  return orderedCards(settings.homeCards).filter((card) => isUsed(settings, SUBJECT_OF_CARD[card]));
}

/** The order after the shown cards were rearranged. The hidden ones keep their places. */
export function withShownOrder(chosen: readonly string[], shown: readonly HomeCard[]): HomeCard[] {
  const left = [...shown];
  return orderedCards(chosen).map((card) => (shown.includes(card) && left.shift()) || card);
}
