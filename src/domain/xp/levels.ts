export interface Level {
  level: number;
  /** XP earned since this level began. */
  earned: number;
  /** XP from the start of this level to the next. */
  needed: number;
}

/** Level n takes 100·n XP more than the level before it: 0, 200, 500, 900 and so on. */
export function levelOf(totalXp: number): Level {
  let level = 1;
  let earned = totalXp;
  while (earned >= 100 * (level + 1)) {
    level += 1;
    earned -= 100 * level;
  }
  return { level, earned, needed: 100 * (level + 1) };
}
