import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

function readJsonOutput(...command) {
  return JSON.parse(execFileSync('npx', [...command, '--json'], { encoding: 'utf8' }));
}

/** The parser reports a missing bracket as a zero-width node instead of an ERROR node. */
function listSyntaxErrorLines(node) {
  const { start, end } = node.range();
  return node.kind() === 'ERROR' || start.index === end.index
    ? [start.line + 1]
    : node.children().flatMap(listSyntaxErrorLines);
}

for (const file of readdirSync('modules', { recursive: true }).filter((name) => /\.(swift|kt)$/.test(name))) {
  const findErrors = (source) =>
    listSyntaxErrorLines(parse(file.endsWith('.kt') ? 'kotlin' : 'swift', source).root());
  const source = readFileSync(`modules/${file}`, 'utf8');

  test(`${file} parses`, () => assert.deepEqual(findErrors(source), []));
  test(`${file} stops parsing without its last brace`, () =>
    assert.notDeepEqual(findErrors(source.trimEnd().slice(0, -1)), []));
}

for (const platform of ['apple', 'android']) {
  test(`autolinking finds the billing module for ${platform}`, () => {
    const { modules } = readJsonOutput('expo-modules-autolinking', 'resolve', '--platform', platform);
    assert.match(
      JSON.stringify(modules.find(({ packageName }) => packageName === 'store-billing')),
      /StoreBillingModule/,
    );
  });
}

const config = readJsonOutput('expo', 'config', '--type', 'introspect');
const { ios, android } = config._internal.modResults;

test('iOS has no entitlements', () => assert.deepEqual(ios.entitlements, {}));

test('the Android manifest adds only the permissions in use', () => {
  const permissions = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  assert.deepEqual(permissions.map(({ $ }) => $['android:name']).sort(), [
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('both platforms include user data in the OS backup', () => {
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'true');
});

test("Android's storage limit is raised", () => {
  assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '50');
});

test('iOS has a scene manifest, without which iOS 27 stops the app at launch', () => {
  assert.ok(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations);
});

test('both platforms have the same build number', () => {
  assert.equal(ios.infoPlist.CFBundleVersion, String(config.android.versionCode));
});
