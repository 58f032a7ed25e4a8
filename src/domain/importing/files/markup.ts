import { Parser } from 'htmlparser2';

import type { Pace } from '../pace';

const CHARACTERS_PER_STRETCH = 100_000;

interface Listener {
  open: (tag: string, attributes: Record<string, string>) => void;
  text?: (text: string) => void;
  close?: (tag: string) => void;
}

/** Walks XML, or SGML whose tags are left open. Tags come in lower case, without a namespace. */
export async function walkMarkup(source: string, pace: Pace, listener: Listener): Promise<void> {
  const local = (tag: string): string => tag.slice(tag.indexOf(':') + 1);
  const parser = new Parser(
    {
      onopentag: (tag, attributes) => listener.open(local(tag), attributes),
      ontext: listener.text,
      onclosetag: (tag) => listener.close?.(local(tag)),
    },
    { xmlMode: true, lowerCaseTags: true },
  );
  for (let start = 0; start < source.length; start += CHARACTERS_PER_STRETCH) {
    parser.write(source.slice(start, start + CHARACTERS_PER_STRETCH));
    await pace(start / source.length);
  }
  parser.end();
}
