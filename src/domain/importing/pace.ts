/** Long work awaits this now and then with the share that it has done, so that the screen can draw. */
export type Pace = (share: number) => Promise<void>;

export const UNPACED: Pace = () => Promise.resolve();

const ITEMS_PER_STRETCH = 1000;

export async function eachPaced<Item>(
  items: readonly Item[],
  pace: Pace,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STRETCH) {
    items.slice(start, start + ITEMS_PER_STRETCH).forEach((item, at) => visit(item, start + at));
    await pace(start / items.length);
  }
}
