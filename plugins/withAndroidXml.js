import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { XML, withDangerousMod } = configPlugins;

/** Adds an XML file to the Android project, at `file` under app/src. */
export function withAndroidXml(config, file, xml) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const target = path.join(mod.modRequest.platformProjectRoot, 'app/src', file);
      await XML.writeXMLAsync({ path: target, xml });
      return mod;
    },
  ]);
}
