// Jest's usual asset transform turns every font into the number 1. The path lets tests read it.
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }),
};
