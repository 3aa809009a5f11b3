module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // A relative alias keeps absolute paths out of the output, so that cached transforms suit any checkout.
    ['module-resolver', { cwd: __dirname, alias: { '@': './src' }, extensions: ['.ts', '.tsx'] }],
    './scripts/inline-api-url.js',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
