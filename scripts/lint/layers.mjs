import { posix, relative, sep } from 'node:path';

import { ROOT } from '../lib/project.mjs';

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

/** These bring areas together, each through its `index.ts`. */
const GATHERING_AREAS = ['shell', 'home', 'capture', 'review', 'settings', 'onboarding'];

const IMPURE_PACKAGE = /^(react|expo|@expo|zustand|ky$|@tanstack|burnt|node:)/;

/**
 * @param {string} from
 * @param {string} name
 * @returns {string | undefined}
 */
function packageProblem(from, name) {
  const [, layer] = from.split('/');
  if (name.startsWith('@nozbe/') && layer !== 'data') {
    return 'WatermelonDB belongs in data.';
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
      if (name.startsWith('@/')) {
        message = projectProblem(from, `src/${name.slice(2)}`);
      } else if (name.startsWith('.')) {
        message = projectProblem(from, posix.join(posix.dirname(from), name));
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
