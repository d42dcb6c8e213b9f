import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// What the native projects would be given, after every config plugin has run.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    }
  )
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;
const [application] = manifest.application;

test('Android asks only for the network and vibration, and cannot change the speaker or call mode', () => {
  const named = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  expect(named(false)).toEqual(['INTERNET', 'VIBRATE']);
  expect(named(true)).toEqual([
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks for no permission', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('iOS has the scene manifest without which iOS 27 does not launch an app', () => {
  expect(Object.keys(infoPlist.UIApplicationSceneManifest.UISceneConfigurations)).toEqual([
    'UIWindowSceneSessionRoleApplication',
  ]);
});

test('nothing plays in the background', () => {
  expect([infoPlist.UIBackgroundModes, application.service]).toEqual([undefined, undefined]);
});

test('Android makes no cloud backup', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test("Android keeps its Activity, and so its speech engine, when the system's text size changes", () => {
  expect(application.activity[0].$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['fontScale', 'locale', 'orientation', 'uiMode'])
  );
});

test('phones and tablets can be turned either way', () => {
  expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
    ])
  );
  expect(config.ios.supportsTablet).toBe(true);
});

test('the layout is never mirrored, since the keypad finds keys by position', () => {
  expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(config._internal.modResults.android.strings.resources.string).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    })
  );
});

test('what shows behind the app while it turns is black, never white', () => {
  expect(config._internal.modResults.android.colors.resources.color).toContainEqual({
    $: { name: 'activityBackground' },
    _: '#000000',
  });
  expect(infoPlist.RCTRootViewBackgroundColor).toBe(0xff000000);
  expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
});

test('the identifiers, icon and splash screen are our own', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const pictures = [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image];
  expect(pictures.filter((path) => !existsSync(path))).toEqual([]);
  expect([config.android.package, config.ios.bundleIdentifier]).toEqual(
    Array(2).fill('org.accessiblecurrencycalculator.app')
  );
});
