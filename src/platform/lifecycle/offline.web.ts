const SETTLE_MS = 2000;

/**
 * Stores the app for use with no network. A new version downloads in the background and takes over
 * at the next start, before anything can have been typed. The database is never touched.
 */
export async function keepOffline(): Promise<void> {
  // Missing on plain HTTP and in some private windows.
  if (!('serviceWorker' in navigator)) {
    return;
  }
  const { serviceWorker, locks } = navigator;
  if (serviceWorker.controller) {
    // The browser may switch a start later than asked, and the new worker drops this page's files.
    serviceWorker.addEventListener('controllerchange', () => location.reload());
  }
  // Asked before this tab claims the database: a holder is another tab, which needs the old files.
  const [{ held = [] }, registration] = await Promise.all([
    locks.query(),
    serviceWorker.getRegistration(),
  ]);
  if (registration?.waiting && held.length === 0) {
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
    return;
  }
  setTimeout(() => serviceWorker.register('/sw.js').catch(console.warn), SETTLE_MS);
}
