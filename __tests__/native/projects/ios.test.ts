import { readdirSync, readFileSync } from 'node:fs';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { darkPalette, lightPalette } from '../../../src/theme/palette';
import { fontFamily } from '../../../src/theme/tokens';

const readAppFile = path => readFileSync(`ios/Birchmark/${path}`, 'utf8');

const info = plist.parse(readAppFile('Info.plist'));
const privacy = plist.parse(readAppFile('PrivacyInfo.xcprivacy'));
const { targets } = XcodeProject.open('ios/Birchmark.xcodeproj/project.pbxproj')
  .rootObject.props;
const { buildPhases, buildConfigurationList } = targets[0].props;
const fontFileNames = Object.values(fontFamily)
  .map(name => `${name}.ttf`)
  .sort();

it.each(['Debug', 'Release'])(
  'has the documented %s build settings',
  configurationName => {
    const configuration = buildConfigurationList.props.buildConfigurations.find(
      ({ props }) => props.name === configurationName,
    );

    expect(configuration.props.buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'app.birchmark',
      IPHONEOS_DEPLOYMENT_TARGET: 16.4,
      TARGETED_DEVICE_FAMILY: '1,2',
      DEVELOPMENT_TEAM: '$(BIRCHMARK_APPLE_TEAM_ID)',
    });
  },
);

it('bundles the fonts, the launch screen, the icons and the privacy manifest', () => {
  const { files } = buildPhases.find(
    ({ isa }) => isa === 'PBXResourcesBuildPhase',
  ).props;

  expect(
    files.map(({ props }) => props.fileRef.getDisplayName()).sort(),
  ).toEqual(
    [
      ...readdirSync('assets/fonts'),
      'Images.xcassets',
      'LaunchScreen.storyboard',
      'PrivacyInfo.xcprivacy',
    ].sort(),
  );
});

it('registers every font of the theme', () => {
  expect(info.UIAppFonts).toEqual(fontFileNames);
});

it.each(readdirSync('ios/scripts'))('runs %s in every build', scriptName => {
  const phase = buildPhases.find(({ props }) =>
    props.shellScript?.includes(`/scripts/${scriptName}`),
  );

  expect(phase.props).toMatchObject({
    alwaysOutOfDate: 1,
    runOnlyForDeploymentPostprocessing: 0,
  });
});

it.each([
  'UISupportedInterfaceOrientations',
  'UISupportedInterfaceOrientations~ipad',
])('allows rotation in %s', key => {
  expect(info[key]).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});

it('has usage strings for the camera and photos only', () => {
  expect(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

it('declares no tracking and no collected data', () => {
  expect(privacy).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

it("declares its reasons for reading the timestamps of the user's files", () => {
  expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
    NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([
      '3B52.1',
      'DDA9.1',
    ]),
  });
});

it.each([
  ['LaunchBackground', 'background'],
  ['AccentColor', 'primary'],
])("gives %s the palette's %s in both themes", (colorName, role) => {
  const { colors } = JSON.parse(
    readAppFile(`Images.xcassets/${colorName}.colorset/Contents.json`),
  );

  const hexColors = colors
    .map(({ color }) => color.components)
    .map(({ red, green, blue }) =>
      `#${red}${green}${blue}`.replaceAll('0x', ''),
    );

  expect(hexColors).toEqual([lightPalette[role], darkPalette[role]]);
});
