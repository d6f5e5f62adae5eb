/**
 * A Babel plugin that rewrites `/pattern/flags` as `new RegExp('pattern', 'flags')` in the language
 * files of bible-passage-reference-parser. Hermes precompiles a literal and expands each `\p{L}` in
 * it to 5 KB, which makes the English file 1.28 MB of bytecode.
 */
const LANGUAGE_FILE = /bible-passage-reference-parser[\\/]esm[\\/]lang[\\/]/;

module.exports = ({ types }) => ({
  name: 'defer-regexp-compilation',
  visitor: {
    RegExpLiteral(path, { filename }) {
      if (!LANGUAGE_FILE.test(filename)) return;
      const { pattern, flags } = path.node;
      path.replaceWith(
        types.newExpression(types.identifier('RegExp'), [
          types.stringLiteral(pattern),
          types.stringLiteral(flags),
        ]),
      );
    },
  },
});
