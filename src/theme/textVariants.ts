import typeScale from './typeScale.json';

/** Sizes are defined in typeScale.json, and families in fontFamilies.json. */
export const TEXT_VARIANTS = {
  display: 'font-serif-extrabold text-32',
  title: 'font-serif-extrabold text-28',
  subtitle: 'font-serif-bold text-22',
  heading: 'font-serif-bold text-20',
  name: 'font-sans-semibold text-16',
  nameBold: 'font-sans-bold text-16',
  body: 'font-sans text-15',
  bodyStrong: 'font-sans-semibold text-15',
  small: 'font-sans text-14',
  smallStrong: 'font-sans-semibold text-14',
  smallBold: 'font-sans-bold text-14',
  caption: 'font-sans text-13',
  captionMedium: 'font-sans-medium text-13',
  captionStrong: 'font-sans-semibold text-13',
  captionBold: 'font-sans-bold text-13',
  footnote: 'font-sans text-12',
  footnoteStrong: 'font-sans-semibold text-12',
  footnoteBold: 'font-sans-bold text-12',
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Bounds on the OS font scale. Without them, one word of a heading at 200% is wider than a small phone. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: typeScale[32].maxFontScale,
  title: typeScale[28].maxFontScale,
  subtitle: typeScale[22].maxFontScale,
  heading: typeScale[20].maxFontScale,
};
