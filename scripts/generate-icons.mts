/** Renders the iOS icon, the Android launcher icons and the splash logos from assets/icon.svg. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const SOURCE_PATH = path.join(PROJECT_ROOT, 'assets/icon.svg');
const IOS_CATALOG = path.join(PROJECT_ROOT, 'ios/Placard/Images.xcassets');
const ANDROID_RESOURCES = path.join(PROJECT_ROOT, 'android/app/src/main/res');

const STYLESHEETS = {
  square: '#background { rx: 0 }',
  rounded: '#background { rx: 230px }',
  circle: '#background { rx: 512px }',
  badge: '#background { display: none }',
};

const IOS_SCALES = [1, 2, 3];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SPLASH_LOGO_SIZE = 112;

interface IconLayout {
  shape: keyof typeof STYLESHEETS;
  /** Side of the artwork, in density-independent pixels. */
  size: number;
  /** Transparent margin on each edge, in density-independent pixels. */
  padding: number;
}

const ANDROID_LAYOUTS: Record<string, IconLayout> = {
  'mipmap/ic_launcher': { shape: 'rounded', size: 44, padding: 2 },
  'mipmap/ic_launcher_round': { shape: 'circle', size: 44, padding: 2 },
  // A launcher shows the middle 72 dp of an adaptive icon's 108 dp layer.
  'mipmap/ic_launcher_foreground': { shape: 'badge', size: 72, padding: 18 },
  // The splash screen draws a 288 dp image and masks it to a 192 dp circle.
  'drawable/bootsplash_logo': {
    shape: 'rounded',
    size: SPLASH_LOGO_SIZE,
    padding: (288 - SPLASH_LOGO_SIZE) / 2,
  },
};

function renderIcon(
  { shape, size, padding }: IconLayout,
  scale: number,
): Sharp {
  const margin = padding * scale;
  return sharp(SOURCE_PATH, { svg: { stylesheet: STYLESHEETS[shape] } })
    .resize(size * scale)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    });
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

// App Store Connect rejects an icon with an alpha channel.
await writePng(
  renderIcon({ shape: 'square', size: 1024, padding: 0 }, 1).removeAlpha(),
  path.join(IOS_CATALOG, 'AppIcon.appiconset/icon.png'),
);

for (const scale of IOS_SCALES) {
  await writePng(
    renderIcon({ shape: 'rounded', size: SPLASH_LOGO_SIZE, padding: 0 }, scale),
    path.join(IOS_CATALOG, `BootSplashLogo.imageset/logo@${scale}x.png`),
  );
}

for (const [resource, layout] of Object.entries(ANDROID_LAYOUTS)) {
  const { dir: resourceType, name } = path.parse(resource);
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePng(
      renderIcon(layout, scale),
      path.join(ANDROID_RESOURCES, `${resourceType}-${density}`, `${name}.png`),
    );
  }
}
