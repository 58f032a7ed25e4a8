// Reads a JSON object per line and prints the entries of each. See docs/guide/capture.md.
import { createInterface } from 'node:readline';

import * as v from 'valibot';

import { currencyRule, dayRule } from '@/domain/validation';

import { contextOf, parsePhrase } from './phrases';

const names = v.optional(v.array(v.string()));
const phraseSchema = v.object({
  text: v.string(),
  locale: v.string(),
  today: dayRule,
  baseCurrency: currencyRule,
  habits: names,
  tasks: names,
  projects: names,
  accounts: names,
  goals: names,
  people: names,
});

let lineNumber = 0;
createInterface({ input: process.stdin }).on('line', (line) => {
  lineNumber++;
  if (line.trim() === '') {
    return;
  }
  try {
    const phrase = v.parse(phraseSchema, JSON.parse(line));
    console.log(JSON.stringify(parsePhrase(phrase.text, contextOf(phrase))));
  } catch (error) {
    console.error(
      `Line ${lineNumber}: ${v.isValiError(error) ? v.summarize(error.issues) : String(error)}`,
    );
    process.exit(1);
  }
});
