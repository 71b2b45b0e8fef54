import { execFileSync } from 'node:child_process';

import { beforeAll, describe, expect, it } from 'vitest';

// What Expo would write into the two native projects. It needs neither phone's SDK.

let ios;
let android;

const namesOf = (elements = []) => elements.map((element) => element.$['android:name']);

beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env });
  ({ ios, android } = JSON.parse(output)._internal.modResults);
});

describe('the iOS build', () => {
  it('uses the scene life cycle, without which iOS 27 ends it at launch', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
      'UIWindowSceneSessionRoleApplication',
    );
  });

  it('stays upright on an iPhone', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  it('turns all four ways on an iPad', () => {
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('asks only for the local network', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it('opens weftwatch:// links', () => {
    expect(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      'weftwatch',
    );
  });
});

describe('the Android build', () => {
  it('asks only for the internet and to vibrate', () => {
    const kept = android.manifest.manifest['uses-permission'].filter(
      ({ $ }) => $['tools:node'] !== 'remove',
    );

    expect(namesOf(kept).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('opens weftwatch:// links', () => {
    const filters = android.manifest.manifest.application[0].activity[0]['intent-filter'];

    expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']))).toContain(
      'weftwatch',
    );
  });

  it('measures text as React Native does', () => {
    const theme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');

    expect(theme.item.find(({ $ }) => $.name === 'android:useBoundsForWidth')._).toBe('false');
  });
});
