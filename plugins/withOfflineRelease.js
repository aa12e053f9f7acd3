import { withAndroidXml } from './withAndroidXml.js';

/**
 * Leaves INTERNET to Android's debug builds, which load their code from Metro. The release
 * manifest outranks the main one and every library's when Gradle merges them.
 */
export default function withOfflineRelease(config) {
  return withAndroidXml(config, 'release/AndroidManifest.xml', {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': [
        { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
      ],
    },
  });
}
