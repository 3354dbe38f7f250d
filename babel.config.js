module.exports = {
  // nativewind/babel includes the react-native-worklets plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
};
