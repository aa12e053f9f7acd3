import configPlugins from 'expo/config-plugins.js';
import { withAndroidXml } from './withAndroidXml.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

const RULES = 'xml/data_extraction_rules';

// Android walks each domain by itself, so excluding `root` does not cover those inside it.
const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

/** From Android 12, an app's files are copied to a new phone even with `allowBackup` off. */
export default function withNoDataExtraction(config) {
  const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const withRules = withAndroidXml(config, `main/res/${RULES}.xml`, {
    'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing },
  });
  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@${RULES}`;
    return mod;
  });
}
