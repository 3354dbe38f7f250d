const typeScale = require('../../src/theme/typeScale.json');
const appConfig = require('../../tailwind.config');

// react-native-web ignores maxFontSizeMultiplier, so CSS applies the type scale's bounds in the preview.
const boundedFontSizes = Object.entries(typeScale)
  .filter(([, { maxFontScale }]) => maxFontScale)
  .map(([fontSize, { lineHeight, maxFontScale }]) => {
    const [remFontSize, remLineHeight] = appConfig.theme.fontSize[fontSize];
    return [
      fontSize,
      [
        `min(${remFontSize}, ${fontSize * maxFontScale}px)`,
        `min(${remLineHeight}, ${lineHeight * maxFontScale}px)`,
      ],
    ];
  });

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['../../src/**/*.{ts,tsx}'] },
  presets: [appConfig],
  theme: { extend: { fontSize: Object.fromEntries(boundedFontSizes) } },
};
