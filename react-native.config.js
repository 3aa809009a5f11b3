const path = require('node:path');

module.exports = {
  dependencies: {
    'pritchel-storekit': { root: path.join(__dirname, 'modules/storekit'), platforms: { android: null } },
  },
};
