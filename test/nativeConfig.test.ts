/** Generates the native projects in a copy of the app, which needs no platform SDK or network. */
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { COLOUR_SCHEMES } from '@/theme/palette';

import { scripts } from '../package.json';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/Sumlight';

const expo = (command, SUMLIGHT_DEV = '') =>
  execSync(`npm run -s expo -- ${command}`, {
    env: { ...process.env, SUMLIGHT_DEV },
    stdio: 'pipe',
  });

const granted = (manifest) =>
  manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

const copy = mkdtempSync(join(tmpdir(), 'sumlight-'));
/** A generated file, with no space between its tags. */
const read = (...path) => readFileSync(join(copy, ...path), 'utf8').replace(/>\s+</g, '><');
let manifest;

beforeAll(async () => {
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins']) {
    cpSync(name, join(copy, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  expo(`prebuild "${copy}" --no-install`);
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(copy, ANDROID, 'AndroidManifest.xml')
  ));
});

afterAll(() => rmSync(copy, { recursive: true }));

test('a release asks Android for no permission, and a development build only for the network', () => {
  expect(granted(manifest)).toEqual([]);
  expect(manifest['uses-permission']).toHaveLength(5);
  const { android } = JSON.parse(expo('config --type introspect --json', '1'))._internal.modResults;
  expect(granted(android.manifest.manifest)).toEqual(['android.permission.INTERNET']);
});

test('Android copies the data neither to the cloud nor to a new phone', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const rules = read(ANDROID, 'res/xml/data_extraction_rules.xml');
  expect(rules).toMatch(
    /<cloud-backup>.*exclude domain="database".*<device-transfer>.*exclude domain="database"/s
  );
  expect(rules).not.toContain('<include');
});

test('iOS declares no tracking, no collected data and no updates', () => {
  const privacy = read(IOS, 'PrivacyInfo.xcprivacy');
  expect(privacy).toContain('<key>NSPrivacyTracking</key><false/>');
  expect(privacy).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  expect(read(IOS, 'Supporting/Expo.plist')).toContain('<key>EXUpdatesEnabled</key><false/>');
});

test('tablets and the three languages are declared', () => {
  expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  expect(read(IOS, 'Info.plist')).toContain(
    '<key>CFBundleLocalizations</key><array><string>en</string><string>mi</string><string>de</string></array>'
  );
});

test('iOS starts through a scene, without which iOS 27 stops the app at launch', () => {
  expect(read(IOS, 'Info.plist')).toMatch(/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/);
  const delegate = read(IOS, 'AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
});

test('Android keeps the app running when the font, the language or the window changes', () => {
  const claimed = manifest.application[0].activity[0].$['android:configChanges'].split('|');
  expect(claimed).toEqual(
    expect.arrayContaining(['fontScale', 'fontWeightAdjustment', 'locale', 'screenSize', 'uiMode'])
  );
});

test('both phones follow the device into dark mode, and so does the splash', () => {
  expect(read(ANDROID, 'res/values/strings.xml')).toMatch(/user_interface_style"[^>]*>automatic</);
  expect(read(IOS, 'Info.plist')).toContain('<key>UIUserInterfaceStyle</key><string>Automatic<');
  const { light, dark } = COLOUR_SCHEMES;
  for (const [folder, { palette }] of Object.entries({ values: light, 'values-night': dark }))
    expect(read(ANDROID, 'res', folder, 'colors.xml')).toContain(
      `"splashscreen_background">${palette.page}<`
    );
  const { colors } = JSON.parse(
    read(IOS, 'Images.xcassets/SplashScreenBackground.colorset/Contents.json')
  );
  const hex = ({ red, green, blue }) =>
    `#${[red, green, blue].map((part) => Math.round(part * 255).toString(16)).join('')}`.toUpperCase();
  expect(
    colors.map(({ appearances, color }) => [appearances?.[0].value, hex(color.components)])
  ).toEqual([
    [undefined, light.palette.page],
    ['dark', dark.palette.page],
  ]);
});

test("Android's navigation bar shows the page's own colour", () => {
  const [theme] = read(ANDROID, 'res/values/styles.xml').match(/name="AppTheme".*?<\/style>/);
  expect(theme).toMatch(/android:enforceNavigationBarContrast"[^>]*>false</);
});

test('neither phone mirrors the layout for a right-to-left language', () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
  expect(read(IOS, 'Info.plist')).toContain('<key>ExpoLocalization_supportsRTL</key><false/>');
});

test('the server is not started offline, which hides the account that Expo Go asks for', () => {
  expect(scripts.expo + scripts.start).not.toMatch(/offline/i);
});
