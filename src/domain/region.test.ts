import { expect, test } from 'vitest';

import { regionDefaults } from './region';

test.each(
  Object.entries({
    US: 'USD',
    MX: 'MXN',
    ES: 'EUR',
    AR: 'ARS',
    BO: 'BOB',
    CL: 'CLP',
    CO: 'COP',
    EC: 'USD',
    UY: 'UYU',
    VE: 'VES',
    GQ: 'XAF',
    GB: 'GBP',
    CH: 'CHF',
    JP: 'JPY',
    ZZ: 'USD',
    419: 'USD',
  }),
)('%s uses %s', (region, currency) => {
  expect(regionDefaults(region).baseCurrency).toBe(currency);
});

test('the week and the weight unit follow the region', () => {
  expect(regionDefaults('US')).toMatchObject({ weekStart: 'sunday', weightUnit: 'lb' });
  expect(regionDefaults('MX')).toMatchObject({ weekStart: 'sunday', weightUnit: 'kg' });
  expect(regionDefaults(null)).toEqual({
    baseCurrency: 'USD',
    weekStart: 'monday',
    weightUnit: 'kg',
  });
});
