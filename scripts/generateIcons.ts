import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';

const LOGO = 'assets/icon/logo.svg';
const MONOCHROME_LOGO = 'assets/icon/logo-monochrome.svg';
const BACKGROUND_COLOR = '#111A4A';
const IOS_DIRECTORY = 'ios/Pelletry/Images.xcassets/AppIcon.appiconset';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** The logo's height as a fraction of the image's. */
const LOGO_SCALES = {
  icon: 0.66,
  // Keeps the pellets inside the 66 dp safe circle of a 108 dp adaptive layer.
  adaptiveLayer: 0.44,
  notification: 0.92,
};

/** Centres the logo on a transparent square of `size` pixels. */
function drawLogo(logoPath: string, size: number, scale: number): Sharp {
  const margin = Math.round((size * (1 - scale)) / 2);
  return sharp(logoPath)
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    });
}

async function drawIcon(size: number, cornerRadius = 0): Promise<Sharp> {
  const background = `<svg width="${size}" height="${size}"><rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${BACKGROUND_COLOR}"/></svg>`;
  const logo = await drawLogo(LOGO, size, LOGO_SCALES.icon).png().toBuffer();
  return sharp(Buffer.from(background)).composite([{input: logo}]);
}

/** Google Play shows this 1024 × 500 banner above the listing. */
function drawFeatureGraphic(): Sharp {
  return sharp(LOGO)
    .resize(300)
    .extend({
      top: 100,
      right: 362,
      bottom: 100,
      left: 362,
      background: BACKGROUND_COLOR,
    })
    .flatten({background: BACKGROUND_COLOR});
}

async function writeImage(image: Sharp, filePath: string): Promise<void> {
  mkdirSync(path.dirname(filePath), {recursive: true});
  await image.toFile(filePath);
}

async function writeIosIcons(): Promise<void> {
  const {images} = JSON.parse(
    readFileSync(`${IOS_DIRECTORY}/Contents.json`, 'utf8'),
  );
  for (const {filename, size, scale} of images) {
    const icon = await drawIcon(parseFloat(size) * parseFloat(scale));
    // The App Store rejects an icon that has an alpha channel.
    await writeImage(icon.removeAlpha(), `${IOS_DIRECTORY}/${filename}`);
  }
}

async function writeAndroidIcons(name: string, density: number): Promise<void> {
  const {adaptiveLayer, notification} = LOGO_SCALES;
  const imagesByPath = {
    [`mipmap-${name}/ic_launcher`]: await drawIcon(48 * density, 10 * density),
    [`mipmap-${name}/ic_launcher_foreground`]: drawLogo(
      LOGO,
      108 * density,
      adaptiveLayer,
    ),
    [`mipmap-${name}/ic_launcher_monochrome`]: drawLogo(
      MONOCHROME_LOGO,
      108 * density,
      adaptiveLayer,
    ),
    [`drawable-${name}/ic_notification`]: drawLogo(
      MONOCHROME_LOGO,
      24 * density,
      notification,
    ),
  };
  for (const [imagePath, image] of Object.entries(imagesByPath)) {
    await writeImage(image, `${ANDROID_DIRECTORY}/${imagePath}.png`);
  }
}

async function generateIcons(): Promise<void> {
  await writeIosIcons();
  for (const [name, density] of Object.entries(ANDROID_DENSITIES)) {
    await writeAndroidIcons(name, density);
  }
  await writeImage(await drawIcon(512), 'assets/store/play-icon.png');
  await writeImage(drawFeatureGraphic(), 'assets/store/play-feature.png');
}

generateIcons();
