/** One letter added, dropped or swapped with its neighbour; or changed, where that is allowed. */
export function isOneSlipApart(first: string, second: string, allowChange: boolean): boolean {
  const [short, long] = first.length <= second.length ? [first, second] : [second, first];
  if (long.length - short.length > 1 || short[0] !== long[0]) {
    return false;
  }
  let index = 0;
  while (index < short.length && short[index] === long[index]) {
    index++;
  }
  if (short.length < long.length) {
    return short.slice(index) === long.slice(index + 1);
  }
  const swapped = short[index] === long[index + 1] && short[index + 1] === long[index];
  const rest = index + (swapped ? 2 : 1);
  return (swapped || allowChange) && short.slice(rest) === long.slice(rest);
}

/** How a word sounds, as far as the usual misspellings go: "serbesa", "cofee", "farmasia". */
export function soundOf(word: string): string {
  return word
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/qu|k/g, 'c')
    .replace(/v/g, 'b')
    .replace(/^h/, '')
    .replace(/(.)\1/g, '$1');
}
