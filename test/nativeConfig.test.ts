import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_TIMEOUT_MS = 180_000;

let outputDirectory;

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

const readAndroidManifest = (sourceSet) =>
  readGeneratedFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
const readInfoPlist = () => readGeneratedFile('ios/Outround/Info.plist');

// Prebuild generates the native projects from the template in the expo package; it needs no SDK.
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'outround-prebuild-'));
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(entry, path.join(outputDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  test.each(['INTERNET', 'SYSTEM_ALERT_WINDOW'])('release builds remove %s', (permission) => {
    expect(readAndroidManifest('release')).toContain(
      `"android.permission.${permission}" tools:node="remove"`,
    );
  });

  test('every build removes the microphone permission', () => {
    expect(readAndroidManifest('main')).toContain(
      '"android.permission.RECORD_AUDIO" tools:node="remove"',
    );
  });

  test('there is no background audio service', () => {
    expect(readAndroidManifest('main')).not.toMatch(/FOREGROUND_SERVICE|<service/);
  });

  test('cloud backup is off', () => {
    expect(readAndroidManifest('main')).toContain('android:allowBackup="false"');
  });

  test('the storage database can hold two histories of the largest size', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=128',
    );
  });
});

describe('iOS', () => {
  test.each(['NSMicrophoneUsageDescription', 'UIBackgroundModes'])(
    'Info.plist has no %s',
    (key) => {
      expect(readInfoPlist()).not.toContain(key);
    },
  );

  test.each([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ])('%s is in English and in Korean', (key) => {
    const readStrings = (language) =>
      readGeneratedFile(`ios/Outround/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(readInfoPlist()).toContain(key);
    expect(readStrings('en')).toMatch(new RegExp(`${key} = "Outround`));
    expect(readStrings('ko')).toMatch(new RegExp(`${key} = ".*[가-힣]`));
  });
});
