const rewritePattern = require('regexpu-core');

const TOKEN = /\\[pP]\{[^}]+\}|\\.|[[\]]|[^\\[\]]+/gs;
const PROPERTY_ESCAPE = /^\\[pP]\{/;

/** Splits `pattern` around each property escape, which becomes its code point ranges. */
function expandPattern(pattern) {
  const parts = [''];
  let isInClass = false;
  for (const token of pattern.match(TOKEN) ?? []) {
    if (token === '[' || token === ']') isInClass = token === '[';
    if (PROPERTY_ESCAPE.test(token)) {
      const rangeClass = rewritePattern(`[${token}]`, 'u', { unicodePropertyEscapes: 'transform' });
      parts.push(isInClass ? rangeClass.replace(/^\[|\]$/g, '') : rangeClass, '');
    } else {
      parts[parts.length - 1] += token;
    }
  }
  return parts;
}

/**
 * A Babel plugin that rewrites `/\p{L}+/u` as `new RegExp(['[A-Za-z…]', '+'].join(''), 'u')`.
 * Hermes on phones is reported to reject property escapes at run time. In a literal it precompiles
 * each to 5 KB, and the Bible reference parser has hundreds; as strings, equal ranges are stored once.
 */
module.exports = ({ types, template }) => {
  function replaceExpression(path, pattern, flags) {
    const parts = flags.includes('u') ? expandPattern(pattern) : [];
    if (parts.length <= 1) return;
    const partsNode = types.valueToNode(parts.filter(Boolean));
    path.replaceWith(
      template.expression.ast`new RegExp(${partsNode}.join(''), ${types.stringLiteral(flags)})`,
    );
  }

  return {
    name: 'expand-unicode-properties',
    visitor: {
      RegExpLiteral(path) {
        replaceExpression(path, path.node.pattern, path.node.flags);
      },
      NewExpression(path) {
        const [pattern, flags] = path.node.arguments;
        const hasConstantArguments = types.isStringLiteral(pattern) && types.isStringLiteral(flags);
        if (types.isIdentifier(path.node.callee, { name: 'RegExp' }) && hasConstantArguments) {
          replaceExpression(path, pattern.value, flags.value);
        }
      },
    },
  };
};
