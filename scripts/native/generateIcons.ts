import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { createIconVariants } from './iconVariants';

const IOS_ASSETS = 'ios/Birchmark/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const PNG_COLOR_TYPE_RGB = 2;

function renderPng(svg: string, widthPx: number): Buffer {
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: widthPx },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

/** App Store Connect rejects an icon that has an alpha channel, even an opaque one. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

function writePng(filePath: string, png: Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, png);
}

const icons = createIconVariants(readFileSync('assets/icon/icon.svg', 'utf8'));

writePng('assets/icon/desktop.png', renderPng(icons.inset, 1024));

writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  removeAlphaChannel(renderPng(icons.fullBleed, 1024)),
);
for (const scale of [2, 3]) {
  writePng(
    `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`,
    renderPng(icons.rounded, 96 * scale),
  );
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const outputDirectory = `android/app/src/main/res/mipmap-${density}`;
  writePng(
    `${outputDirectory}/ic_launcher.png`,
    renderPng(icons.inset, 48 * scale),
  );
  writePng(
    `${outputDirectory}/ic_launcher_foreground.png`,
    renderPng(icons.adaptiveForeground, 108 * scale),
  );
  writePng(
    `${outputDirectory}/ic_launcher_monochrome.png`,
    renderPng(icons.adaptiveMonochrome, 108 * scale),
  );
}
