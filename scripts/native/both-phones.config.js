// Metro's settings for checking the iOS and Android bundles in one run.
const { join } = require('node:path');

module.exports = {
  ...require(join(__dirname, '../../metro.config.js')),
  transformerPath: require.resolve('./both-phones-transformer'),
};
