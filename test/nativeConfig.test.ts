/** Generates the native projects' config, which needs no platform SDK, and checks its privacy. */
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import withNoDataTransfer from '../plugins/withNoDataTransfer';

const introspect = (SUMLIGHT_DEV = '') =>
  JSON.parse(
    execSync('npm run -s expo -- config --type introspect --json', {
      env: { ...process.env, SUMLIGHT_DEV },
      stdio: 'pipe',
    })
  );

const manifestOf = (config) => config._internal.modResults.android.manifest.manifest;

const granted = (config) =>
  manifestOf(config)
    ['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

const release = introspect();

test('a release asks Android for no permission, and a development build only for the network', () => {
  expect(granted(release)).toEqual([]);
  expect(manifestOf(release)['uses-permission']).toHaveLength(5);
  expect(granted(introspect('1'))).toEqual(['android.permission.INTERNET']);
});

test('Android copies the data neither to the cloud nor to a new phone', async () => {
  expect(manifestOf(release).application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const platformProjectRoot = mkdtempSync(join(tmpdir(), 'sumlight-'));
  const config = withNoDataTransfer({});
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
  const rules = readFileSync(
    join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
    'utf8'
  );
  rmSync(platformProjectRoot, { recursive: true });
  expect(rules).toMatch(
    /<cloud-backup>.*exclude domain="database".*<device-transfer>.*exclude domain="database"/s
  );
  expect(rules).not.toContain('<include');
});

test('iOS declares no tracking, no collected data and no updates', () => {
  expect(release.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
  expect(release._internal.modResults.ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

test('tablets and the three languages are declared', () => {
  expect(release.ios.supportsTablet).toBe(true);
  expect(release._internal.modResults.ios.infoPlist.CFBundleLocalizations).toEqual([
    'en',
    'mi',
    'de',
  ]);
});
