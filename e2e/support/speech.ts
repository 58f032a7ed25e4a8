import { expect, type Page } from '@playwright/test';

interface Microphone {
  /** One entry for each time that recognition was started. */
  starts: () => Promise<{ lang: string; processLocally: boolean }[]>;
  /** Delivers the words heard so far, as a recogniser does while someone speaks. */
  hear: (words: string) => Promise<void>;
  /** Ends the recognition, after an error if one is given. */
  end: (error?: string) => Promise<void>;
}

/** Replaces the browser's recogniser, and nothing else. Call it before opening the app. */
export async function fakeMicrophone(page: Page, { onDevice = true } = {}): Promise<Microphone> {
  await page.addInitScript(`
    window.recognitions = [];
    window.SpeechRecognition = class {
      ${onDevice ? 'processLocally = false;' : ''}
      start() {
        recognitions.push(this);
        setTimeout(() => this.onstart?.());
      }
      stop() {
        setTimeout(() => this.onend?.());
      }
      abort() {}
    };`);
  const deliver = async (script: string): Promise<void> => {
    // `waitForFunction` would run the text through `eval`, which the page's policy forbids.
    const isListening = 'Boolean(recognitions.at(-1)?.onend && !recognitions.at(-1).ended)';
    await expect.poll(() => page.evaluate(isListening), { timeout: 15_000 }).toBe(true);
    await page.evaluate(`{ const current = recognitions.at(-1); ${script} }`);
  };
  return {
    starts: () =>
      page.evaluate('recognitions.map(({ lang, processLocally }) => ({ lang, processLocally }))'),
    hear: (words) =>
      deliver(`current.onresult({ results: [[{ transcript: ${JSON.stringify(words)} }]] })`),
    end: (error) =>
      deliver(
        `current.ended = true; ${error ? `current.onerror({ error: '${error}' });` : ''} current.onend?.()`,
      ),
  };
}
