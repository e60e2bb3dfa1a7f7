import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'lastbox-prebuild-'));
const readGeneratedFile = (file) => readFileSync(path.join(projectDirectory, file), 'utf8');
const readManifest = (sourceSet) =>
  readGeneratedFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);

function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .filter((directory) => directory.includes('node_modules'))
    .flatMap((directory) =>
      ['android', 'ReactAndroid'].map((name) =>
        path.join(directory, name, 'src/main/AndroidManifest.xml'),
      ),
    )
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

/** Applies the manifest merger's rule: a permission stays unless a manifest removes it. */
function getMergedPermissions(buildType) {
  const manifests = [readManifest('main'), readManifest(buildType), ...readLibraryManifests()];
  const tags = manifests.join('').match(/<uses-permission[^>]+>/g);
  const getName = (tag) => /android:name="([^"]+)"/.exec(tag)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name));
}

// Prebuild edits package.json, so it runs on a copy of the project.
before(() => {
  for (const entry of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('the Android release build requests no permission', () => {
  assert.deepEqual(getMergedPermissions('release'), []);
});

test('the Android debug build can reach Metro', () => {
  assert.ok(getMergedPermissions('debug').includes('android.permission.INTERNET'));
});

test('Android backup is off', () => {
  assert.match(readManifest('main'), /android:allowBackup="false"/);
});

test('Android draws edge to edge', () => {
  assert.match(readGeneratedFile('android/gradle.properties'), /^edgeToEdgeEnabled=true/m);
});

test('the Android launcher icon has a monochrome layer', () => {
  assert.match(
    readGeneratedFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    /<monochrome/,
  );
});

test('Android has a dark splash screen', () => {
  assert.match(
    readGeneratedFile('android/app/src/main/res/values-night/colors.xml'),
    /splashscreen_background">#0B151C/,
  );
});

test('iOS has no usage description', () => {
  assert.doesNotMatch(readGeneratedFile('ios/Lastbox/Info.plist'), /UsageDescription/);
});

test('iOS excludes the database directory from backups', () => {
  assert.match(
    readGeneratedFile('ios/Lastbox/AppDelegate.swift'),
    /didFinishLaunchingWithOptions[^]+"SQLite"[^]+isExcludedFromBackup = true/,
  );
});

test('iOS allows both colour schemes', () => {
  assert.match(
    readGeneratedFile('ios/Lastbox/Info.plist'),
    /UIUserInterfaceStyle<\/key>\s*<string>Automatic/,
  );
});
