/** @typedef {import('./rule.d.ts').Node} Node */

const TEXT_PROPERTY =
  /^(aria-(label|valuetext)|alt|label|title|subtitle|placeholder|hint|message|description|caption|heading|body|text|detail|error)$|[a-z](Label|Title|Hint|Message|Placeholder)$/;
const WORD = /\p{L}{2}/u;
const TRANSLATION_KEY = /^[a-z]\w*([.:]\w+)+\.?$/;

/**
 * @param {Node | undefined} node
 * @returns {boolean}
 */
function holdsWords(node) {
  switch (node?.type) {
    case 'Literal':
    case 'JSXText':
      return typeof node.value === 'string' && WORD.test(node.value.replaceAll(/&\w+;/g, ''));
    case 'TemplateLiteral':
      return (node.quasis ?? []).some(({ value }) => WORD.test(value.raw));
    case 'JSXExpressionContainer':
      return holdsWords(node.expression);
    case 'ConditionalExpression':
      return holdsWords(node.consequent) || holdsWords(node.alternate);
    case 'LogicalExpression':
      return holdsWords(node.right);
    case 'BinaryExpression':
      return node.operator === '+' && (holdsWords(node.left) || holdsWords(node.right));
    default:
      return false;
  }
}

/** @type {import('./rule.d.ts').Rule} */
export const bareText = {
  create(context) {
    /** @param {Node} node */
    function check(node) {
      if (holdsWords(node)) {
        context.report({ node, message: 'Text that people see or hear comes from i18n.' });
      }
    }
    /**
     * @param {Node | string | undefined} name
     * @param {Node['value']} value
     */
    function checkProperty(name, value) {
      const isText = typeof name === 'object' && TEXT_PROPERTY.test(String(name.name));
      if (
        isText &&
        value &&
        typeof value === 'object' &&
        !TRANSLATION_KEY.test(String(value.value))
      ) {
        check(value);
      }
    }
    return {
      JSXText: check,
      JSXExpressionContainer: (node) => node.parent.type !== 'JSXAttribute' && check(node),
      JSXAttribute: (node) => checkProperty(node.name, node.value),
      // Objects also hold keys and codes, so only what reads as a phrase counts there.
      Property(node) {
        const text = typeof node.value === 'object' ? node.value?.value : undefined;
        if (typeof text === 'string' && /^\p{Lu}\p{Ll}|\p{L} \p{L}/u.test(text)) {
          checkProperty(node.key, node.value);
        }
      },
    };
  },
};
