// Hermes has no Intl.DisplayNames, so the names are taken from Node's copy of Unicode CLDR.
import { writeFileSync } from 'node:fs';

import { CURRENCIES } from '../src/domain/money/currency';
import { LANGUAGES } from '../src/domain/settings';

for (const language of LANGUAGES) {
  const displayNames = new Intl.DisplayNames(language, { type: 'currency' });
  const names = CURRENCIES.map((code) => {
    const name = displayNames.of(code) ?? code;
    return [code, name.charAt(0).toUpperCase() + name.slice(1)];
  });
  const json = JSON.stringify(Object.fromEntries(names), null, 2);
  writeFileSync(`src/i18n/${language}/currency-names.json`, `${json}\n`);
}
