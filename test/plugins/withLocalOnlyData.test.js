import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import packageJson from '../../package.json';

function runExpo(args, projectRoot) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

describe('the introspected configuration', () => {
  let manifest;
  let ios;

  beforeAll(() => {
    const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], process.cwd()));
    ({ ios } = config._internal.modResults);
    ({ manifest } = config._internal.modResults.android.manifest);
  });

  test('removes the INTERNET permission, also from libraries', () => {
    const permissions = manifest['uses-permission'].map((permission) => permission.$);

    expect(
      permissions.filter((permission) => permission['android:name'].endsWith('.INTERNET')),
    ).toEqual([{ 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' }]);
  });

  test('turns Android backup off', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('has no push or iCloud entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});

describe('the generated native projects', () => {
  const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'runestead-prebuild-'));
  const readProjectFile = (filePath) => fs.readFileSync(path.join(projectRoot, filePath), 'utf8');

  beforeAll(() => {
    ['app.json', 'package.json'].forEach((name) =>
      fs.copyFileSync(name, path.join(projectRoot, name)),
    );
    ['assets', 'node_modules', 'plugins'].forEach((name) =>
      fs.symlinkSync(path.resolve(name), path.join(projectRoot, name)),
    );
    runExpo(['prebuild', '--no-install'], projectRoot);
  });
  afterAll(() => fs.rmSync(projectRoot, { recursive: true }));

  test.each(['cloud-backup', 'device-transfer'])(
    'exclude the app’s files from Android’s %s',
    (section) => {
      const [, rules] = readProjectFile(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      ).split(section);

      expect(rules).toContain('<exclude domain="file" path="." />');
    },
  );

  test('exclude the database directory from iCloud before React Native starts', () => {
    expect(readProjectFile('ios/Runestead/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });
});

test('depends on no analytics, crash-reporting or update library', () => {
  const trackerPattern =
    /analytics|amplitude|bugsnag|firebase|insights|mixpanel|posthog|segment|sentry|updates/;

  expect(Object.keys(packageJson.dependencies).filter((name) => trackerPattern.test(name))).toEqual(
    [],
  );
});
