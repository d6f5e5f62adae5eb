/** Makes the import of a bundled database evaluate to its file path. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
  getCacheKey: (_source, filePath) => Buffer.from(filePath).toString('hex'),
};
