const { INLINED_VARIABLES } = require('./scripts/build-config');

module.exports = {
  // nativewind/babel includes the react-native-worklets plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Tests set the variables at run time.
    ...(process.env.NODE_ENV === 'test'
      ? []
      : [
          [
            'transform-inline-environment-variables',
            { include: INLINED_VARIABLES },
          ],
        ]),
  ],
};
