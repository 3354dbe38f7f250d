const defaultTheme = require('tailwindcss/defaultTheme');
const plugin = require('tailwindcss/plugin');

const fontFamilies = require('./src/theme/fontFamilies.json');
const palettes = require('./src/theme/palettes.json');
const typeScale = require('./src/theme/typeScale.json');

const PIXELS_PER_REM = 16;

const mapEntries = (object, mapper) =>
  Object.fromEntries(Object.entries(object).map(mapper));
const toKebabCase = name => name.replace(/[A-Z]/g, '-$&').toLowerCase();
const toRem = pixels => `${pixels / PIXELS_PER_REM}rem`;
const toRgbChannels = hexColor =>
  hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16))
    .join(' ');
const toColorVariables = palette =>
  mapEntries(palette, ([token, hexColor]) => [
    `--color-${toKebabCase(token)}`,
    toRgbChannels(hexColor),
  ]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(palettes.light, ([token]) => [
        toKebabCase(token),
        `rgb(var(--color-${toKebabCase(token)}) / <alpha-value>)`,
      ]),
    },
    // Only text is sized in rem, so the root font size scales text and nothing else, like the OS font scale.
    fontSize: mapEntries(typeScale, ([fontSize, { lineHeight }]) => [
      fontSize,
      [toRem(fontSize), toRem(lineHeight)],
    ]),
    spacing: mapEntries(defaultTheme.spacing, ([step, length]) => [
      step,
      length.endsWith('rem')
        ? `${parseFloat(length) * PIXELS_PER_REM}px`
        : length,
    ]),
    borderRadius: {
      none: '0px',
      sm: '4px',
      md: '8px',
      lg: '12px',
      xl: '16px',
      '2xl': '20px',
      '3xl': '28px',
      full: '9999px',
    },
    // Under `extend`, because the NativeWind preset extends `sans` with the system font.
    extend: { fontFamily: fontFamilies },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toColorVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': toColorVariables(palettes.dark),
        },
      }),
    ),
  ],
};
