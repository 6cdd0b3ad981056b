import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import plist from 'plist';
import { APP, packageFolder, reactNative, readAppFile } from './project.js';

const info = plist.parse(readAppFile('ios/KiteGear/Info.plist'));
const podfile = readAppFile('ios/Podfile');
const xcodeProject = readAppFile('ios/KiteGear.xcodeproj/project.pbxproj');
const gradle = readAppFile('android/app/build.gradle');
const manifest = readAppFile('android/app/src/main/AndroidManifest.xml');

const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
const permissionsAskedOn = system =>
  ['position', 'photos'].flatMap(name =>
    captures(
      readAppFile(`device/${name}.js`),
      new RegExp(`PERMISSIONS\\.${system}\\.(\\w+)`, 'g'),
    ),
  );

test('autolinking finds every library with native code', async () => {
  const { dependencies, project } = JSON.parse(
    (await reactNative(['config'])).stdout,
  );
  const libraries = Object.keys(
    JSON.parse(readAppFile('package.json')).dependencies,
  ).filter(name => name !== 'react-native');
  const isNative = {
    ios: file => file.endsWith('.podspec'),
    android: file => file === 'android',
  };
  for (const platform of ['ios', 'android']) {
    const native = libraries.filter(name =>
      readdirSync(packageFolder(name)).some(isNative[platform]),
    );
    assert.ok(native.includes('react-native-maps'));
    assert.deepEqual(
      native.filter(name => !dependencies[name]?.platforms[platform]),
      [],
    );
  }
  assert.equal(project.android.applicationId, 'app.kitegear');
  assert.equal(project.ios.xcodeProject.name, 'KiteGear.xcodeproj');
});

test('both projects start the component that the bundle registers', () => {
  const { name, displayName } = JSON.parse(readAppFile('app.json'));
  assert.ok(
    readAppFile('ios/KiteGear/SceneDelegate.swift').includes(
      `withModuleName: "${name}"`,
    ),
  );
  assert.ok(
    readAppFile(
      'android/app/src/main/java/app/kitegear/MainActivity.kt',
    ).includes(`"${name}"`),
  );
  assert.equal(info.CFBundleDisplayName, displayName);
  assert.ok(
    readAppFile('android/app/src/main/res/values/strings.xml').includes(
      displayName,
    ),
  );
});

test('iOS starts in a scene, whose delegate Xcode compiles', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const compiled = captures(xcodeProject, /(\w+\.swift) in Sources \*\/,/g);
  assert.deepEqual(
    compiled.sort(),
    readdirSync(path.join(APP, 'ios/KiteGear')).filter(file =>
      file.endsWith('.swift'),
    ),
  );
  const name = scene.UISceneDelegateClassName.split('.').at(-1);
  assert.match(
    readAppFile(`ios/KiteGear/${name}.swift`),
    new RegExp(`class ${name}: .*UIWindowSceneDelegate`),
  );
});

test('the files that the projects point to exist', () => {
  const within = (folder, names) => {
    assert.ok(names.length > 0);
    return names.map(name => path.join(APP, folder, name));
  };
  const packages = captures(gradle, /def packages = file\("(.+)"\)/g)[0];
  const inPackages = captures(gradle, /File\(packages, "([^"%]+)/g).map(
    name => `${packages}/${name}`,
  );
  const files = [
    ...within(
      'android',
      captures(
        readAppFile('android/settings.gradle'),
        /includeBuild\(['"](.+?)['"]/g,
      ),
    ),
    ...within('android/app', inPackages),
    ...within('ios', captures(podfile, /:path => '(.+)'/g)),
    ...within('ios', captures(xcodeProject, /path = (KiteGear\/[^;]+);/g)),
  ];
  assert.deepEqual(
    files.filter(file => !existsSync(file)),
    [],
  );
});

test('each build setting that a project uses is supplied', () => {
  const ios =
    JSON.stringify(info) + readAppFile('ios/KiteGear/KiteGear.entitlements');
  for (const name of captures(ios, /\$\((KITEGEAR_\w+)\)/g)) {
    assert.ok(podfile.includes(`${name} = `), name);
  }
  // React Native's Gradle plugin supplies usesCleartextTraffic.
  for (const name of captures(
    manifest,
    /\$\{(?!usesCleartextTraffic)(\w+)\}/g,
  )) {
    assert.match(gradle, new RegExp(`${name} *:`));
  }
});

test('iOS has a handler and a text in each language for its permissions', () => {
  const handlers = captures(
    podfile.match(/setup_permissions\(.*/)[0],
    /'(\w+)'/g,
  );
  const plain = name => name.replaceAll('_', '').toLowerCase();
  assert.deepEqual(
    handlers.map(plain).sort(),
    permissionsAskedOn('IOS').map(plain).sort(),
  );
  for (const subject of [...handlers, 'PhotoLibrary', 'UserTracking']) {
    const key = `NS${subject}UsageDescription`;
    assert.ok(info[key], key);
    for (const language of info.CFBundleLocalizations) {
      assert.match(
        readAppFile(`ios/KiteGear/${language}.lproj/InfoPlist.strings`),
        new RegExp(`"${key}" = ".+";`),
      );
    }
  }
});

test('Android declares the permissions that the app asks for, and no more', () => {
  assert.deepEqual(
    captures(manifest, /"android\.permission\.(\w+)" \/>/g).sort(),
    ['INTERNET', ...permissionsAskedOn('ANDROID')].sort(),
  );
});

test('Google Maps, the icon font, links and Apple sign-in are set up', () => {
  assert.match(podfile, /react-native-maps\/Google[^]*use_native_modules!/);
  assert.match(
    readAppFile('ios/KiteGear/AppDelegate.swift'),
    /didFinishLaunching[^]*provideAPIKey/,
  );
  assert.match(manifest, /com\.google\.android\.geo\.API_KEY/);
  assert.deepEqual(
    info.UIAppFonts,
    readdirSync(
      `${packageFolder('@react-native-vector-icons/ionicons')}/fonts`,
    ),
  );
  assert.ok(
    info.CFBundleURLTypes.some(type =>
      type.CFBundleURLSchemes.includes('kitegear'),
    ),
  );
  assert.match(manifest, /android:scheme="kitegear"/);
  assert.deepEqual(captures(manifest, /pathPrefix="(.+?)"/g), ['/l/', '/u/']);
  const entitlements = plist.parse(
    readAppFile('ios/KiteGear/KiteGear.entitlements'),
  );
  assert.deepEqual(entitlements['com.apple.developer.applesignin'], [
    'Default',
  ]);
});
