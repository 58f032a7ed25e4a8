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
        const found = rates.between('USD', code, db.today);
        return {
          base: 'USD',
          code,
          rate: found ? found.to / found.from : undefined,
          day: found?.day,
        };
      });
    return { entities: { fx_rates: inUse } };
  },
};
