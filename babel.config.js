module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [require.resolve('./scripts/babel/expandUnicodeProperties')],
};
