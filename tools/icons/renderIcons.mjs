// Renders the launcher icons and the launch screen logo from the shapes of the in-app logo.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Kantari/Images.xcassets';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_ICON_SIZE_DP = 108;
// Launchers may mask everything outside the central circle of 66 dp.
const ADAPTIVE_MARK_SCALE = 0.62;
const IOS_ICON_SIZE_PX = 1024;

const readJson = (filePath) => JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, filePath)));

const logo = readJson('src/components/graphics/logo/shapes.json');
const colors = readJson('src/themes/colors.json');

const formatPath = ({ d, fill, stroke, strokeWidth = 0 }) =>
  `<path d="${d}" fill="${colors[fill] ?? 'none'}"
    stroke="${colors[stroke] ?? 'none'}" stroke-width="${strokeWidth}" />`;

const renderLogo = ({
  sizePx,
  cornerRadius = logo.cornerRadius,
  background = colors[logo.background],
  markScale = 1,
}) => {
  const markOffset = (logo.size * (1 - markScale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="0 0 ${logo.size} ${logo.size}">
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="${background}" />
    <g transform="translate(${markOffset} ${markOffset}) scale(${markScale})"
      stroke-linecap="round" stroke-linejoin="round">${logo.paths.map(formatPath).join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg));
};

const writeImage = async (image, filePath) => {
  await image.png({ compressionLevel: 9 }).toFile(path.join(ROOT_DIRECTORY, filePath));
  console.log(filePath);
};

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const directory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  await writeImage(
    renderLogo({ sizePx: LEGACY_ICON_SIZE_DP * scale }),
    `${directory}/ic_launcher.png`,
  );
  await writeImage(
    renderLogo({
      sizePx: ADAPTIVE_ICON_SIZE_DP * scale,
      background: 'none',
      markScale: ADAPTIVE_MARK_SCALE,
    }),
    `${directory}/ic_launcher_foreground.png`,
  );
}

// iOS rounds the corners itself, and the App Store rejects an icon with an alpha channel.
await writeImage(
  renderLogo({ sizePx: IOS_ICON_SIZE_PX, cornerRadius: 0 }).removeAlpha(),
  `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
);

for (const scale of [2, 3]) {
  await writeImage(
    renderLogo({ sizePx: logo.size * scale }),
    `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
  );
}
