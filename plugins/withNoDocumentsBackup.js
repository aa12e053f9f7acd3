import configPlugins from 'expo/config-plugins.js';

const { CodeGenerator, withAppDelegate } = configPlugins;

const EXCLUDE_DOCUMENTS = `    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Could not exclude Documents from backups: %@", error.localizedDescription)
    }`;

/** At each launch, keeps iOS from backing up Documents, which holds the images and the database. */
export default function withNoDocumentsBackup(config) {
  return withAppDelegate(config, (mod) => {
    // This throws if the template loses the anchor, so no build goes out without the exclusion.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'no-documents-backup',
      comment: '//',
    }).contents;
    return mod;
  });
}
