import {parse as parseXcodeProject} from '@bacons/xcode/json';
import {DEEP_LINK_PREFIX, LANGUAGES} from '@nowish/contract';
import path from 'node:path';
import {parseEnv} from 'node:util';
import plist from 'plist';
import sharp from 'sharp';
import {getMapsAppLinks} from '../../src/utils/directions';
import {listProjectFiles, parseXmlFile, PROJECT_DIRECTORY, readProjectFile} from './projectFiles';

function parsePlistFile(filePath) {
  return plist.parse(readProjectFile(`ios/${filePath}`));
}

const info = parsePlistFile('Nowish/Info.plist');
const {objects, rootObject} = parseXcodeProject(
  readProjectFile('ios/Nowish.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];
const target = objects[project.targets[0]];
const buildPhases = target.buildPhases.map(id => objects[id]);

function getConfiguration(owner, name) {
  const {buildConfigurations} = objects[owner.buildConfigurationList];
  return buildConfigurations.map(id => objects[id]).find(item => item.name === name);
}

it('defines every object that the Xcode project references', () => {
  const referencedIds = JSON.stringify(objects).match(/\b[\dA-F]{24}\b/g);
  expect(referencedIds.filter(id => !objects[id])).toEqual([]);
});

it.each([
  ['PBXSourcesBuildPhase', /\.swift$/],
  ['PBXResourcesBuildPhase', /\.(xcassets|xcstrings|xcprivacy)$/],
])('lists in %s exactly the files that match %s', (phaseType, filePattern) => {
  const {files} = buildPhases.find(({isa}) => isa === phaseType);
  const expectedPaths = listProjectFiles('ios/Nowish')
    .filter(file => filePattern.test(file))
    .map(file => `Nowish/${file}`);
  expect(files.map(id => objects[objects[id].fileRef].path).sort()).toEqual(expectedPaths.sort());
});

it.each([
  ['Debug', '.env.debug'],
  ['Release', '.env.release'],
])('reads the %s build settings from %s', (name, settingsFile) => {
  const {baseConfigurationReference} = getConfiguration(project, name);
  expect(getConfiguration(target, name).buildSettings.ENVFILE).toBe(settingsFile);
  expect(objects[baseConfigurationReference].path).toBe('Config.xcconfig');
});

it('generates and checks the build settings before compiling', () => {
  const [scheme] = parseXmlFile(
    'ios/Nowish.xcodeproj/xcshareddata/xcschemes/Nowish.xcscheme',
  ).Scheme;
  expect(JSON.stringify(scheme.BuildAction[0].PreActions)).toContain('BuildXCConfig.rb');
  expect(buildPhases.map(({name, isa}) => name ?? isa).join()).toMatch(
    /Check build settings.*PBXSourcesBuildPhase/,
  );
});

it.each(['GoogleMapsAPIKey', 'BugsnagAPIKey'])('passes %s to the app delegate', key => {
  const settingNames = Object.keys(parseEnv(readProjectFile('.env.example')));
  expect(settingNames.map(name => `$(${name})`)).toContain(info[key]);
  expect(readProjectFile('ios/Nowish/AppDelegate.swift')).toContain(`readInfoString("${key}")`);
});

it('installs the Google Maps pod before autolinking', () => {
  expect(readProjectFile('ios/Podfile')).toMatch(
    /react-native-maps\/Google[^]+use_native_modules!/,
  );
});

it('permits the task of react-native-background-fetch, and no other background mode', () => {
  expect(info.UIBackgroundModes).toEqual(['fetch']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.transistorsoft.fetch']);
});

it('adopts the scene life cycle', () => {
  const {UISceneConfigurations} = info.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
  ]);
});

it.each([
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // The app never requests this, but react-native-geolocation-service links the API that does.
  'NSLocationAlwaysAndWhenInUseUsageDescription',
])('has %s in every language', key => {
  const {localizations} = JSON.parse(readProjectFile('ios/Nowish/InfoPlist.xcstrings')).strings[
    key
  ];
  const texts = LANGUAGES.map(language => localizations[language].stringUnit.value);
  expect(new Set(texts).size).toBe(LANGUAGES.length);
  expect(localizations.en.stringUnit.value).toBe(info[key]);
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
});

it('opens deep links, and universal links in release builds', () => {
  const {CODE_SIGN_ENTITLEMENTS} = getConfiguration(target, 'Release').buildSettings;
  expect(`${info.CFBundleURLTypes[0].CFBundleURLSchemes[0]}://`).toBe(DEEP_LINK_PREFIX);
  expect(parsePlistFile(CODE_SIGN_ENTITLEMENTS)).toEqual({
    'com.apple.developer.associated-domains': ['applinks:$(APP_LINK_HOST)'],
  });
});

// Linking.canOpenURL rejects for an undeclared scheme.
it.each(getMapsAppLinks({lat: 0, lng: 0}))('declares the scheme of $url', ({url}) => {
  expect(info.LSApplicationQueriesSchemes).toContain(url.split(':')[0]);
});

it('permits no cleartext traffic to internet hosts', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

it('declares the collected data and no tracking in the privacy manifest', () => {
  const manifest = parsePlistFile('Nowish/PrivacyInfo.xcprivacy');
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
    }),
  );
});

it('has every asset that the catalog and the launch screen name', () => {
  const catalogDirectory = 'ios/Nowish/Images.xcassets';
  const files = listProjectFiles(catalogDirectory);
  const imagePaths = files
    .filter(file => file.endsWith('Contents.json'))
    .flatMap(file => {
      const {images = []} = JSON.parse(readProjectFile(`${catalogDirectory}/${file}`));
      return images.map(({filename}) => path.join(path.dirname(file), filename));
    });
  const {UIColorName, UIImageName} = info.UILaunchScreen;
  const expectedPaths = [...imagePaths, `${UIColorName}.colorset`, `${UIImageName}.imageset`];
  expect(files).toEqual(expect.arrayContaining(expectedPaths));
});

it('has an opaque 1024 px App Store icon', async () => {
  const iconPath = `${PROJECT_DIRECTORY}/ios/Nowish/Images.xcassets/AppIcon.appiconset/icon.png`;
  expect(await sharp(iconPath).metadata()).toMatchObject({width: 1024, hasAlpha: false});
});
