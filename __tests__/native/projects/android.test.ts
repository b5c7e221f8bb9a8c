import { existsSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { dependencies } from '../../../package.json';
import {
  darkPalette,
  lightPalette,
  logoPalette,
} from '../../../src/theme/palette';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'uses-permission',
});

function readAppXml(path) {
  return parser.parse(readFileSync(`android/app/src/${path}`, 'utf8'));
}

function readColors(directoryName) {
  const { color } = readAppXml(
    `main/res/${directoryName}/colors.xml`,
  ).resources;
  return Object.fromEntries(
    color.map(element => [element.name, element['#text']]),
  );
}

const { application } = readAppXml('main/AndroidManifest.xml').manifest;

it('removes from the release every permission that the app or a library declares', () => {
  const permissions = [
    'android/app/src/main',
    'android/app/src/release',
    ...Object.keys(dependencies).map(
      name => `node_modules/${name}/android/src/main`,
    ),
  ]
    .map(directory => `${directory}/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(
      path =>
        parser.parse(readFileSync(path, 'utf8')).manifest['uses-permission'] ??
        [],
    );

  const removedNames = permissions
    .filter(({ node }) => node === 'remove')
    .map(({ name }) => name);

  expect(new Set(permissions.map(({ name }) => name))).toEqual(
    new Set(removedNames),
  );
});

it('turns off cloud backup', () => {
  expect(application.allowBackup).toBe('false');
});

it.each(['cloud-backup', 'device-transfer'])(
  'excludes all app data from %s',
  section => {
    const rules = readAppXml(
      `main/res/${application.dataExtractionRules.slice(1)}.xml`,
    )['data-extraction-rules'];

    expect(rules[section].exclude.map(({ domain }) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
    ]);
  },
);

it("turns off the WebView's reports to Google", () => {
  expect(application['meta-data']).toEqual([
    { name: 'android.webkit.WebView.MetricsOptOut', value: 'true' },
    { name: 'android.webkit.WebView.EnableSafeBrowsing', value: 'false' },
  ]);
});

it.each(['orientation', 'screenSize', 'uiMode', 'keyboard', 'navigation'])(
  'keeps the activity when %s changes',
  configuration => {
    expect(application.activity.configChanges.split('|')).toContain(
      configuration,
    );
  },
);

it.each([
  ['values', lightPalette],
  ['values-night', darkPalette],
])("launches in the palette's colors in %s", (directoryName, palette) => {
  expect(readColors(directoryName)).toMatchObject({
    window_background: palette.background,
    accent: palette.primary,
  });
});

it("gives the adaptive icon the logo's background", () => {
  expect(readColors('values').icon_background).toBe(logoPalette.background);
});

it.each(['foreground', 'monochrome'])(
  'has an image for the %s layer of the adaptive icon',
  layer => {
    const icon = readAppXml('main/res/mipmap-anydpi-v26/ic_launcher.xml')[
      'adaptive-icon'
    ];
    const name = icon[layer].drawable.replace('@mipmap/', '');

    expect(
      existsSync(`android/app/src/main/res/mipmap-xxxhdpi/${name}.png`),
    ).toBe(true);
  },
);
