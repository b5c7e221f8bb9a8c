import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { logoPalette } from '../../../src/theme/palette';

const iconSvg = readFileSync('assets/icon/icon.svg', 'utf8');

it('draws the paths of the logo inside the app', () => {
  const logoSource = readFileSync('src/components/AppLogo.tsx', 'utf8');
  const pathPattern = /\bd="[^"]+"/g;

  expect([...iconSvg.match(pathPattern)]).toEqual([
    ...logoSource.match(pathPattern),
  ]);
});

it("uses the logo's colors", () => {
  expect(new Set(iconSvg.match(/#\w{6}/g))).toEqual(
    new Set(Object.values(logoPalette)),
  );
});

it('gives the App Store a 1024 px icon without an alpha channel', () => {
  const { width, height, alpha } = PNG.sync.read(
    readFileSync('ios/Birchmark/Images.xcassets/AppIcon.appiconset/icon.png'),
  );

  expect({ width, height, alpha }).toEqual({
    width: 1024,
    height: 1024,
    alpha: false,
  });
});
