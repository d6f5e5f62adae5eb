const PROPERTY_ESCAPE = /\\p\{/i;

/**
 * A Babel plugin that rewrites `/\p{L}/u` as `new RegExp('\\p{L}', 'u')`. Hermes precompiles a
 * literal, and expands each `\p{L}` in it to 5 KB of bytecode; the Bible reference parser has hundreds.
 */
module.exports = ({ types }) => ({
  name: 'defer-unicode-regexps',
  visitor: {
    RegExpLiteral(path) {
      const { pattern, flags } = path.node;
      if (!PROPERTY_ESCAPE.test(pattern)) return;
      const args = [types.stringLiteral(pattern), types.stringLiteral(flags)];
      path.replaceWith(types.newExpression(types.identifier('RegExp'), args));
    },
  },
});
