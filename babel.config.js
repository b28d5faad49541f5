const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The React Compiler must be first.
    [
      'babel-plugin-react-compiler',
      {
        sources: [path.join(__dirname, 'src')],
        // A function that is moved out of a worklet cannot be called on the UI thread.
        environment: { enableFunctionOutlining: false },
      },
    ],
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
