const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': path.join(__dirname, 'src') } }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
