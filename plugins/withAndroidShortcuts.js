// Static shortcuts that open ordinary links. expo-quick-actions loses a shortcut
// when JavaScript is running with no activity, which is usual during a shift.
/* global require, module -- Expo loads a config plugin as CommonJS. */
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withStringsXml,
} = require('expo/config-plugins');
const writeAndroidXml = require('./writeAndroidXml');

const META_DATA_NAME = 'android.app.shortcuts';

// A launcher that shows only four drops the last.
const SHORTCUTS = [
  { id: 'clock_in', label: 'Clock In', path: 'clock-in' },
  { id: 'clock_out', label: 'Clock Out', path: 'clock-out' },
  { id: 'add_entry', label: 'Add Entry', path: 'add-entry' },
  { id: 'hours_today', label: 'Hours Today', path: 'hours/today' },
  { id: 'hours_this_week', label: 'Hours This Week', path: 'hours/week' },
];

function createShortcutsXml({ scheme, android }) {
  return {
    shortcuts: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      shortcut: SHORTCUTS.map(({ id, path }) => ({
        $: {
          'android:shortcutId': id,
          'android:icon': '@mipmap/ic_launcher',
          'android:shortcutShortLabel': `@string/shortcut_${id}`,
        },
        intent: {
          $: {
            'android:action': 'android.intent.action.VIEW',
            'android:data': `${scheme}://${path}`,
            'android:targetPackage': android.package,
            'android:targetClass': `${android.package}.MainActivity`,
          },
        },
      })),
    },
  };
}

function withLabels(config) {
  return withStringsXml(config, mod => ({
    ...mod,
    modResults: AndroidConfig.Strings.setStringItem(
      SHORTCUTS.map(({ id, label }) => ({
        $: { name: `shortcut_${id}` },
        _: label,
      })),
      mod.modResults,
    ),
  }));
}

function withMetaData(config) {
  return withAndroidManifest(config, mod => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      mod.modResults,
    );
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(
        ({ $ }) => $['android:name'] !== META_DATA_NAME,
      ),
      {
        $: {
          'android:name': META_DATA_NAME,
          'android:resource': '@xml/shortcuts',
        },
      },
    ];
    return mod;
  });
}

module.exports = function withAndroidShortcuts(config) {
  return withDangerousMod(withMetaData(withLabels(config)), [
    'android',
    async mod => {
      const { projectRoot } = mod.modRequest;
      await writeAndroidXml(projectRoot, 'shortcuts', createShortcutsXml(mod));
      return mod;
    },
  ]);
};
