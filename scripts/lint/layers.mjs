import { relative, sep } from 'node:path';

import { ROOT } from '../lib/project.mjs';
import { cycleProblem, targetOf } from './folder-cycles.mjs';

/** @type {Record<string, string[]>} */
const MAY_IMPORT = {
  domain: [],
  platform: ['domain'],
  i18n: ['domain'],
  ui: ['i18n', 'platform', 'domain'],
  data: ['domain', 'platform'],
  features: ['data', 'ui', 'i18n', 'platform', 'domain'],
  app: ['features'],
};

/** Inside `data`, each may import only those before it. */
const DATA_LAYERS = ['engine', 'areas', 'transfer', 'online'];

/** These bring areas together, each through its `index.ts`. */
const GATHERING_AREAS = [
  'shell',
  'home',
  'capture',
  'review',
  'tags',
  'catch-up',
  'settings',
  'onboarding',
];

const IMPURE_PACKAGE = /^(react|expo|@expo|zustand|ky$|@tanstack|burnt|node:)/;

/**
 * @param {string} from
 * @param {string} name
 * @returns {string | undefined}
 */
function packageProblem(from, name) {
  const [, layer] = from.split('/');
  if (name.startsWith('@nozbe/') && !from.startsWith('src/data/engine/database/')) {
    return 'WatermelonDB belongs in data/engine/database.';
  }
  if (layer === 'domain' && IMPURE_PACKAGE.test(name)) {
    return 'domain may use pure libraries only.';
  }
  if (name === 'lucide-react-native' || name === '@expo-google-fonts/inter') {
    return 'Import each icon or font from its own file, or all of them are bundled.';
  }
  return undefined;
}

/**
 * @param {string} from
 * @param {string} layer
 * @param {string} targetLayer
 * @param {string} to
 * @returns {string | undefined}
 */
function dataProblem(from, layer, targetLayer, to) {
  const rank = DATA_LAYERS.indexOf(layer);
  if (rank < 0) {
    return undefined;
  }
  if (!DATA_LAYERS.slice(0, rank + 1).includes(targetLayer)) {
    return `data/${layer} may not import data/${targetLayer}.`;
  }
  const namesArea = /^src\/data\/(areas|transfer\/importing)\//.test(to);
  return namesArea && /^src\/data\/transfer\/(sync|export)\//.test(from)
    ? "Sync, export and restore name no area. Add a step to the area's declaration."
    : undefined;
}

/**
 * @param {string} from
 * @param {string} to
 * @returns {string | undefined}
 */
function projectProblem(from, to) {
  const [, layer = '', area = ''] = from.split('/');
  const [top, targetLayer = '', targetArea, ...rest] = to.split('/');
  if (top !== 'src') {
    return undefined;
  }
  if (to.includes('/testing/')) {
    return 'Only tests may import test support.';
  }
  const isLayout = layer === 'app' && from.includes('/_layout.');
  if (layer !== targetLayer && !isLayout && !MAY_IMPORT[layer]?.includes(targetLayer)) {
    return `${layer} may not import ${targetLayer}.`;
  }
  if (layer === 'data' && targetLayer === 'data') {
    return dataProblem(from, area, targetArea ?? '', to);
  }
  if (
    layer !== 'features' ||
    targetLayer !== 'features' ||
    [area, 'shared'].includes(targetArea ?? '')
  ) {
    return undefined;
  }
  if (!GATHERING_AREAS.includes(area)) {
    return `Areas never import each other. Move what ${area} needs to features/shared or data.`;
  }
  return ['', 'index'].includes(rest.join('/')) ? undefined : `Use the index.ts of ${targetArea}.`;
}

/** @type {import('./rule.d.ts').Rule} */
export const layers = {
  create(context) {
    const from = relative(ROOT, context.filename).replaceAll(sep, '/');
    /** @param {import('./rule.d.ts').Node} node */
    function check(node) {
      const name = node.source?.value;
      if (typeof name !== 'string') {
        return;
      }
      let message;
      const to = targetOf(from, name);
      if (to) {
        message = projectProblem(from, to) ?? cycleProblem(from, to);
      } else if (node.importKind !== 'type' || name.startsWith('@nozbe/')) {
        message = packageProblem(from, name);
      }
      if (message) {
        context.report({ node, message });
      }
    }
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportAllDeclaration: check,
      ExportNamedDeclaration: check,
    };
  },
};
