import palettes from './palettes.json';

const MINIMUM_CONTRAST_RATIO = 4.5;

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap(background =>
    ['text', 'textMuted', 'primary', 'clean', 'mid', 'cooked', 'unrated'].map(
      foreground => [foreground, background],
    ),
  ),
  ...['primary', 'clean', 'mid', 'cooked', 'unrated'].map(token => [
    token,
    `${token}Muted`,
  ]),
  ['onPrimary', 'primary'],
  ['background', 'text'],
  ['onFill', 'cleanFill'],
  ['onFill', 'cookedFill'],
  ['onMidFill', 'midFill'],
  ['onOverlay', 'overlay'],
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('%s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (foreground, background) => {
    expect(
      getContrastRatio(palette[foreground], palette[background]),
    ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST_RATIO);
  });
});
