import { bareText } from './bare-text.mjs';
import { layers } from './layers.mjs';

/** @typedef {import('./rule.d.ts').Rule} Rule */

/** @type {Rule} */
const noClock = {
  create(context) {
    /** @param {import('./rule.d.ts').Node} node */
    function check(node) {
      const readsClock = node.type === 'CallExpression' || node.arguments?.length === 0;
      if (node.callee?.name === 'Date' && readsClock) {
        context.report({ node, message: 'domain has no clock: take today as an argument.' });
      }
    }
    return {
      NewExpression: check,
      CallExpression: check,
    };
  },
};

/** @type {Rule} */
const hermesNumberFormat = {
  create: (context) => ({
    Property(node) {
      if (['signDisplay', 'notation', 'compactDisplay'].includes(String(node.key?.name))) {
        context.report({ node, message: 'Hermes on iOS ignores this number format option.' });
      }
    },
  }),
};

export default {
  meta: { name: 'project' },
  rules: {
    layers,
    'bare-text': bareText,
    'no-clock': noClock,
    'hermes-number-format': hermesNumberFormat,
  },
};
