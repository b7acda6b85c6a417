// Generates the iOS and Android projects, which needs no vendor's SDK, and reads what they declare.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';
import { beforeAll, expect, it } from 'vitest';

import { ROOT } from '../../../scripts/run.js';

const project = mkdtempSync(join(tmpdir(), 'aqb-native-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const readPlist = (name) => plist.parse(read(`ios/AiQuestionBank/${name}`));
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets'])
    cpSync(join(ROOT, 'apps/mobile', name), join(project, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

it('starts on iOS through the scene life cycle', () => {
  const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
  expect(read('ios/AiQuestionBank/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

it('asks iOS only for what the app uses, and for no push or background work', () => {
  const info = readPlist('Info.plist');
  expect(Object.keys(info).filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key))).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(Object.keys(readPlist('AiQuestionBank.entitlements'))).toEqual([]);
});

it('asks Android only for what the app uses, its libraries’ manifests included', () => {
  const libraries = Object.keys(JSON.parse(read('package.json')).dependencies).map(
    (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const tags = [MANIFEST, ...libraries]
    .filter((path) => existsSync(join(project, path)))
    .flatMap((path) => read(path).match(/<uses-permission[^>]*>/g) ?? []);
  const nameOf = (tag) => /name="[^"]*\.(\w+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('keeps the app’s own backups out of Android’s cloud backup', () => {
  const folder = 'android/app/src/main/res/xml';
  const rules = readdirSync(join(project, folder));
  expect(rules).toEqual(['data_extraction_rules.xml', 'full_backup_content.xml']);
  for (const name of rules) {
    expect(read(MANIFEST)).toContain(`"@xml/${name.replace('.xml', '')}"`);
    expect(read(`${folder}/${name}`)).toContain('<exclude domain="file" path="backups"/>');
  }
});

it('is offered under "Open with" for question files', () => {
  const info = readPlist('Info.plist');
  expect(info.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toEqual([
    info.UTExportedTypeDeclarations[0].UTTypeIdentifier,
    'public.data',
  ]);
  // iOS then hands over a copy, which the app may read without asking.
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);

  const filter = read(MANIFEST)
    .split('<intent-filter')
    .find((each) => each.includes('scheme="content"'));
  for (const part of [
    'action.VIEW',
    'application/pdf',
    'wordprocessingml',
    'spreadsheetml',
    'octet-stream',
    'text/*',
  ])
    expect(filter).toContain(part);
});
