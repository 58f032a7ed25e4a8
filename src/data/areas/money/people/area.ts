import type { Area } from '@/data/engine/store/area';
import { countNamesakes } from '@/domain/unique-name';

import { listPeople } from '../lists';
import { peopleTables } from '../people-tables';
import { keepPeopleInStep, mendPeople } from './upkeep';

export const PEOPLE: Area = {
  tables: peopleTables,
  followUp: keepPeopleInStep,
  breaches: async (db) => countNamesakes(await listPeople(db)),
  startDay: mendPeople,
  afterMerge: mendPeople,
  afterRestore: mendPeople,
};
