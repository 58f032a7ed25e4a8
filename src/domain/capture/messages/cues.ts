import { Phrases, phrasesOf } from '../phrases';
import { EN_MESSAGES } from '../words/en-messages';
import { ES_MESSAGES } from '../words/es-messages';
import type { MessageWords } from '../words/message-roles';

export type Cue = keyof MessageWords;

function buildCues(): Phrases<Cue> {
  const cues = new Phrases<Cue>();
  for (const [cue, list] of [EN_MESSAGES, ES_MESSAGES].flatMap((words) => Object.entries(words))) {
    phrasesOf(list).forEach((words) => cues.add(words, cue as Cue));
  }
  return cues;
}

export const CUES = buildCues();
