const path = require('node:path');

module.exports = {
  dependencies: {
    'birchmark-platform': { root: path.join(__dirname, 'modules/platform') },
  },
};
