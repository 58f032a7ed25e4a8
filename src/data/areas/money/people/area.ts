import type { Area } from '@/data/engine/store/area';
import { byId } from '@/domain/collections';
import { countNamesakes } from '@/domain/unique-name';

import { listPeople } from '../lists';
import { peopleTables } from '../people-tables';
import { peopleBalances } from './balances';
import { keepPeopleInStep, mendPeople } from './upkeep';

export const PEOPLE: Area = {
  tables: peopleTables,
  followUp: keepPeopleInStep,
  breaches: async (db) => countNamesakes(await listPeople(db)),
  startDay: mendPeople,
  afterMerge: mendPeople,
  afterRestore: mendPeople,
  async exportFields(db) {
    const people = byId(await peopleBalances(db));
    return {
      computed: {
        people({ id }) {
          const { amount = 0, currency = db.settings.baseCurrency } = people.get(id)?.total ?? {};
          return { owes: { amount, currency } };
        },
      },
    };
  },
};
