import type * as v from 'valibot';

import { SCHEMA } from '@/data/area-list';
import { settingsSchema } from '@/domain/settings';

type Shape = string | Shape[] | { [key: string]: Shape };

/** The parts of a valibot schema that say what it accepts. */
interface Rule {
  type: string;
  expects: string;
  wrapped?: Rule;
  entries?: Record<string, Rule>;
  item?: Rule;
  items?: Rule[];
  options?: unknown[];
  value?: Rule;
  pipe?: { kind: string; type: string; requirement?: unknown; pipe?: Rule['pipe'] }[];
}

function limitsOf(pipe: Rule['pipe'] = []): string[] {
  return pipe.flatMap(({ kind, type, requirement, pipe: inner }) => {
    if (kind !== 'validation') {
      return limitsOf(inner);
    }
    const isStated = typeof requirement === 'number' || requirement instanceof RegExp;
    return isStated ? `${type} ${requirement}` : type;
  });
}

function shapeOf(rule: Rule): Shape {
  const { type, wrapped, entries, item, items, options, value } = rule;
  const limits = limitsOf(rule.pipe);
  if (wrapped) {
    const inner = shapeOf(wrapped);
    return typeof inner === 'string' ? `${type} ${inner}` : { [type]: inner };
  }
  if (entries) {
    return Object.fromEntries(Object.entries(entries).map(([key, entry]) => [key, shapeOf(entry)]));
  }
  if (type === 'union' || type === 'variant') {
    return { oneOf: (options as Rule[]).map(shapeOf) };
  }
  const element = item ?? value;
  if (element) {
    return { [[type, ...limits].join(', ')]: shapeOf(element) };
  }
  return items?.map(shapeOf) ?? [rule.expects, ...limits].join(', ');
}

const describe = (rule: v.GenericSchema): Shape => shapeOf(rule as unknown as Rule);

/** Each column's storage, allowed values and JSON shape, as the frozen samples record them. */
export function schemaShape(): Record<string, Shape> {
  const tables = SCHEMA.tableNames.map((table) => [
    table,
    Object.fromEntries(
      SCHEMA.columnsOf(table).map(({ sqlName, storage, rule }) => [
        sqlName,
        storage === 'json' ? { json: describe(rule) } : describe(rule),
      ]),
    ),
  ]);
  return { ...Object.fromEntries(tables), 'settings.value': describe(settingsSchema) };
}
