module.exports = {
  // Run `npx react-native-asset` after adding or removing a font.
  assets: ['./assets/fonts'],
};
