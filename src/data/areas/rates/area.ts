import type { Area } from '@/data/engine/store/area';

import { loadRates } from './load';
import { currenciesInUse } from './overview';
import { rateTables } from './tables';

export const RATES: Area = {
  tables: rateTables,
  async exportFields(db) {
    const currencies = await currenciesInUse(db);
    const rates = await loadRates(db, ['USD', ...currencies]);
    const inUse = currencies
      .filter((code) => code !== 'USD')
      .map((code) => {
        const found = rates.on(code, db.today);
        return { base: 'USD', code, rate: found?.rate, day: found?.day };
      });
    return { entities: { fx_rates: inUse } };
  },
};
