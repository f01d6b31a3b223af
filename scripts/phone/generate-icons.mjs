// Renders both apps' icons from assets/brand/mark.svg.
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const MARK_PATH = 'assets/brand/mark.svg';
const BACKGROUND = '#0B0E11';
const TRANSPARENT = '#00000000';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

async function renderIcon(sizePx, markSizePx, background) {
  const mark = await sharp(MARK_PATH).resize(markSizePx).toBuffer();
  return sharp({ create: { width: sizePx, height: sizePx, channels: 4, background } }).composite([
    { input: mark },
  ]);
}

async function writeImage(image, path) {
  mkdirSync(dirname(path), { recursive: true });
  await image.png().toFile(path);
}

// The App Store rejects an icon with an alpha channel.
const iosIcon = (await renderIcon(1024, 800, BACKGROUND)).removeAlpha();
await writeImage(iosIcon, 'ios/Pitchloom/Images.xcassets/AppIcon.appiconset/AppIcon.png');

// An adaptive icon's layer is 108 dp wide, and every mask keeps its central circle of 66 dp.
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  await writeImage(
    await renderIcon(108 * scale, 54 * scale, TRANSPARENT),
    `android/app/src/main/res/mipmap-${density}/ic_launcher_foreground.png`,
  );
}
