/** From Android 12, turning backup off no longer stops a copy to a new phone. These rules do. */
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const NAME = 'data_extraction_rules';

const excludes = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${excludes}
  </cloud-backup>
  <device-transfer>
${excludes}
  </device-transfer>
</data-extraction-rules>
`;

function pointAtRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${NAME}`;
  return mod;
}

async function writeRules(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, `${NAME}.xml`), RULES);
  return mod;
}

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, pointAtRules), ['android', writeRules]);
