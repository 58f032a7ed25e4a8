/** Written into the page by scripts/web/finish-page.mjs. */
interface Chunks {
  /** Code that several later chunks need. */
  shared: string[];
  screens: string[];
}

type Load = (url: string) => Promise<void>;

const FIRST_SCREEN_MS = 500;

/**
 * Keeps all but the first screen's code out of the first download, and fetches the other screens
 * right after, so that opening one never waits for the network.
 */
export function manageChunks(databaseOpened: Promise<void>): void {
  const { shared, screens }: Chunks = JSON.parse(
    document.getElementById('chunks')?.textContent ?? '',
  );
  const metro = globalThis as unknown as {
    __loadBundleAsync: Load;
    __loadSharedChunks: () => Promise<unknown>;
  };
  const loadOnce = metro.__loadBundleAsync;

  // Our patch to Expo also calls this, for an `import()` of a module that has no chunk of its own.
  metro.__loadSharedChunks = () => Promise.all(shared.map((url) => loadOnce(url)));

  // Expo runs a chunk's modules as soon as they are defined, so the shared code must be there first.
  async function load(url: string): Promise<void> {
    await metro.__loadSharedChunks();
    await loadOnce(url);
  }
  metro.__loadBundleAsync = load;

  // A screen whose download fails here is asked for again when it opens.
  const loadScreens = (): void => void Promise.allSettled(screens.map(load));
  if (location.pathname === '/') {
    void databaseOpened.then(() => setTimeout(loadScreens, FIRST_SCREEN_MS));
  } else {
    setTimeout(loadScreens);
  }
  addEventListener('pointerdown', loadScreens, { once: true, capture: true });
}
