import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv, promisify } from 'node:util';

import type { AndroidConfig } from 'expo/config-plugins';

import { getPackageBinary, ROOT_DIRECTORY } from '../../dev/launcher/paths';

/** What the config plugins would write into the native projects. */
interface NativeConfiguration {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
  };
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
}

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

async function introspectConfiguration(overrides = {}): Promise<NativeConfiguration> {
  const { stdout } = await promisify(execFile)(
    getPackageBinary('expo'),
    ['config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        ...parseEnv(readProjectFile('.env.example')),
        ...overrides,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  return JSON.parse(stdout)._internal.modResults;
}

/** Gradle merges these into the app's manifest; introspection does not show them. */
function listLibraryPermissions(): string[] {
  return Object.keys(JSON.parse(readProjectFile('package-lock.json')).packages)
    .map((packagePath) => path.join(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(path.join(ROOT_DIRECTORY, manifestPath)))
    .flatMap(
      (manifestPath) =>
        readProjectFile(manifestPath).match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [],
    );
}

let configuration: NativeConfiguration;
beforeAll(async () => {
  configuration = await introspectConfiguration();
});

describe('Android', () => {
  it('turns backups off', () => {
    const [application] = configuration.android.manifest.manifest.application ?? [];

    expect(application?.$['android:allowBackup']).toBe('false');
  });

  it('holds no microphone, camera, storage, fine or background location permission', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of configuration.android.manifest.manifest['uses-permission'] ??
      []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it('raises the AsyncStorage limit to 64 MB', () => {
    expect(configuration.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });
});

describe('iOS', () => {
  it('can ask only for the location while in use, and for photos', () => {
    const usageKeys = Object.keys(configuration.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys.sort()).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('asks for the approximate location by default', () => {
    expect(configuration.ios.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  it('runs in the background only to play audio', () => {
    expect(configuration.ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('is entitled to the passkey domain, and not to push notifications', () => {
    expect(configuration.ios.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['webcredentials:example.org'],
    });
  });
});

it('names a missing release value', async () => {
  await expect(introspectConfiguration({ PASSKEY_DOMAIN: '' })).rejects.toThrow(
    'Missing release configuration: PASSKEY_DOMAIN.',
  );
});
