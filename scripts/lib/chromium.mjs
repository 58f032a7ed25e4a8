import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_APPS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/**
 * @param {string} command
 * @returns {string | undefined}
 */
export function findOnPath(command) {
  const folders = String(process.env.PATH).split(delimiter);
  return folders.map((folder) => join(folder, command)).find(existsSync);
}

/** @returns {string | undefined} */
export function findChromium() {
  return (
    process.env.CHROMIUM ?? COMMANDS.map(findOnPath).find(Boolean) ?? MAC_APPS.find(existsSync)
  );
}
