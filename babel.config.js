module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the first; the worklets plugin must come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  env: {
    // Screens load with import(), which Jest's CommonJS runtime lacks.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
