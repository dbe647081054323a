// Checks the ios/ and android/ directories that `expo prebuild --no-install` generates.
import { readFileSync, readdirSync } from 'node:fs';
import { ACTION_PATHS, LINK_PREFIX } from '../models/links';

const APP_GROUP = 'group.app.straighttime.mobile';
const INFO_PLIST = 'ios/StraightTime/Info.plist';
const ENTITLEMENTS = 'ios/StraightTime/StraightTime.entitlements';
const XCODE_PROJECT = 'ios/StraightTime.xcodeproj/project.pbxproj';
const WIDGET_TARGET = 'ios/ExpoWidgetsTarget';
const ANDROID_MAIN = 'android/app/src/main';
const DATABASE_BACKUP_RULE = '<include domain="file" path="SQLite"/>';

const INTENTS = [
  'ClockIn',
  'ClockOut',
  'AddEntry',
  'HoursToday',
  'HoursThisWeek',
];
const ANDROID_WIDGETS = ['Small', 'Medium', 'Large'];
const ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE_LOCATION',
  'CAMERA',
];
const IOS_USAGES = [
  'LocationWhenInUse',
  'LocationAlwaysAndWhenInUse',
  'Camera',
  'LocalNetwork',
  'PhotoLibrary',
];

function readText(path: string): string {
  return readFileSync(path, 'utf8').replace(/>\s+</g, '><');
}

function listMissing(
  path: string,
  fragments: (string | RegExp)[],
  text = readText(path),
): string[] {
  return fragments
    .filter(it =>
      typeof it === 'string' ? !text.includes(it) : !it.test(text),
    )
    .map(fragment => `${path} must contain ${fragment}`);
}

function checkIos(): string[] {
  const intentSource = readdirSync('app-intents')
    .map(name => readText(`app-intents/${name}`))
    .join('');
  return [
    ...listMissing(INFO_PLIST, [
      '<key>NSSupportsLiveActivities</key><true/>',
      '<string>straighttime</string>',
      '<key>NSAllowsArbitraryLoads</key><false/>',
      /UIBackgroundModes<\/key><array>(<string>\w+<\/string>)*<string>location</,
      ...IOS_USAGES.map(
        name => `<key>NS${name}UsageDescription</key><string>Straight Time`,
      ),
    ]),
    ...listMissing('ios/StraightTime/AppDelegate.swift', [
      'initializeReactHost',
    ]),
    ...listMissing(ENTITLEMENTS, [APP_GROUP]),
    ...(readText(ENTITLEMENTS).includes('aps-environment')
      ? [`${ENTITLEMENTS} must not request push notifications`]
      : []),
    ...listMissing(XCODE_PROJECT, [
      'com.apple.product-type.app-extension',
      'app.straighttime.mobile.widgets',
      'app-intents',
    ]),
    ...listMissing(`${WIDGET_TARGET}/ExpoWidgetsTarget.entitlements`, [
      APP_GROUP,
    ]),
    ...listMissing(`${WIDGET_TARGET}/index.swift`, [
      'HoursWidget()',
      'LockScreenWidget()',
      'WidgetLiveActivity()',
    ]),
    ...listMissing(`${WIDGET_TARGET}/HoursWidget.swift`, [
      '.systemSmall',
      '.systemMedium',
      '.systemLarge',
    ]),
    ...listMissing(`${WIDGET_TARGET}/LockScreenWidget.swift`, [
      '.accessoryRectangular',
      '.accessoryCircular',
      '.accessoryInline',
    ]),
    ...listMissing(
      'app-intents/',
      INTENTS.flatMap(name => [
        `struct ${name}Intent: AppIntent`,
        `intent: ${name}Intent()`,
      ]),
      intentSource,
    ),
  ];
}

function checkAndroid(): string[] {
  const drawables = `${ANDROID_MAIN}/res/drawable-xhdpi`;
  return [
    ...listMissing(`${ANDROID_MAIN}/AndroidManifest.xml`, [
      'android:scheme="straighttime"',
      ...ANDROID_PERMISSIONS.map(name => `"android.permission.${name}"/>`),
      ...ANDROID_WIDGETS.map(size => `${size}HoursWidgetProvider`),
      '"@xml/shortcuts"',
      '"@xml/backup_rules"',
      '"@xml/data_extraction_rules"',
    ]),
    ...listMissing(
      `${ANDROID_MAIN}/res/xml/shortcuts.xml`,
      Object.values(ACTION_PATHS).map(path => `"${LINK_PREFIX}${path}"`),
    ),
    ...listMissing(`${ANDROID_MAIN}/res/xml/backup_rules.xml`, [
      DATABASE_BACKUP_RULE,
    ]),
    ...listMissing(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`, [
      `<cloud-backup>${DATABASE_BACKUP_RULE}`,
      `<device-transfer>${DATABASE_BACKUP_RULE}`,
    ]),
    ...(readText(`${ANDROID_MAIN}/AndroidManifest.xml`).includes(
      'usesCleartextTraffic="true"',
    )
      ? ['the release manifest must not allow cleartext traffic']
      : []),
    ...listMissing(
      drawables,
      ['notification_icon.png'],
      readdirSync(drawables).join(),
    ),
  ];
}

const problems = [...checkIos(), ...checkAndroid()];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The native projects have the expected targets and permissions.');
}
