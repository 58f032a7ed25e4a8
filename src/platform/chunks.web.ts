/** Written into the page by scripts/web/finish-page.mjs. */
interface Chunks {
  /** Code that several later chunks need. */
  shared: string[];
  screens: string[];
}

type Load = (url: string) => Promise<void>;

const FIRST_SCREEN_MS = 700;

/**
 * Keeps all but the first screen's code out of the first download, and fetches the other screens
 * right after, so that opening one never waits for the network.
 */
export function manageChunks(): void {
  const { shared, screens }: Chunks = JSON.parse(
    document.getElementById('chunks')?.textContent ?? '',
  );
  const metro = globalThis as unknown as { __loadBundleAsync: Load };
  const loadOnce = metro.__loadBundleAsync;

  // Expo runs a chunk's modules as soon as they are defined, so the shared code must be there first.
  async function load(url: string): Promise<void> {
    await Promise.all(shared.map((sharedUrl) => loadOnce(sharedUrl)));
    await loadOnce(url);
  }
  metro.__loadBundleAsync = load;

  // A screen whose download fails here is asked for again when it opens.
  const loadScreens = (): void => void Promise.allSettled(screens.map(load));
  setTimeout(loadScreens, location.pathname === '/' ? FIRST_SCREEN_MS : 0);
  addEventListener('pointerdown', loadScreens, { once: true, capture: true });
}
