import {DEEP_LINK_PREFIX, LANGUAGES} from '@nowish/contract';
import {parseEnv} from 'node:util';
import {listProjectFiles, parseXmlFile, readProjectFile} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const [manifest] = parseXmlFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const [activity] = application.activity;

function parseXmlResource(reference) {
  return parseXmlFile(`${MAIN_DIRECTORY}/res/${reference.slice(1)}.xml`);
}

function listResourceReferences() {
  const fileReferences = listProjectFiles(`${MAIN_DIRECTORY}/res`).flatMap(file => {
    if (!file.startsWith('values/')) return file.replace(/^(\w+).*\/(\w+)\.\w+$/, '@$1/$2');
    const [resources] = parseXmlFile(`${MAIN_DIRECTORY}/res/${file}`).resources;
    return Object.entries(resources).flatMap(([type, items]) =>
      items.map(({name}) => `@${type}/${name}`),
    );
  });
  const settingNames = Object.keys(parseEnv(readProjectFile('.env.example')));
  return [...fileReferences, ...settingNames.map(name => `@string/${name}`)];
}

it.each(listProjectFiles(MAIN_DIRECTORY).filter(file => file.endsWith('.xml')))(
  'parses %s and resolves its resource references',
  file => {
    const content = JSON.stringify(parseXmlFile(`${MAIN_DIRECTORY}/${file}`));
    const definedReferences = listResourceReferences();
    const references = content.match(/@\w+\/\w+/g) ?? [];
    expect(references.filter(reference => !definedReferences.includes(reference))).toEqual([]);
  },
);

it('requests only the permissions that the app uses', () => {
  const names = manifest['uses-permission']
    .filter(({node}) => node !== 'remove')
    .map(({name}) => name.replace('android.permission.', ''));
  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it('permits cleartext traffic and the dev CA only in debug builds', () => {
  expect(parseXmlResource(application.networkSecurityConfig)['network-security-config']).toEqual([
    {'base-config': [{cleartextTrafficPermitted: 'false'}]},
  ]);
  const debugConfig = parseXmlFile('android/app/src/debug/res/xml/network_security_config.xml');
  expect(debugConfig['network-security-config'][0]['debug-overrides']).toEqual([
    {'trust-anchors': [{certificates: [{src: '@raw/dev_ca'}]}]},
  ]);
});

it('excludes app data from backups and device transfers', () => {
  const [rules] = parseXmlResource(application.dataExtractionRules)['data-extraction-rules'];
  const excludedDomains = rules['device-transfer'][0].exclude.map(({domain}) => domain);
  expect(application.allowBackup).toBe('false');
  expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref']);
});

it('opens deep links and verified plan, invitation and group links in the running activity', () => {
  expect(activity.launchMode).toBe('singleTask');
  expect(activity['intent-filter'].filter(({data}) => data)).toMatchObject([
    {data: [{scheme: DEEP_LINK_PREFIX.replace('://', '')}]},
    {
      autoVerify: 'true',
      data: [
        {scheme: 'https', host: '${appLinkHost}'},
        {pathPrefix: '/p/'},
        {pathPrefix: '/i/'},
        {pathPrefix: '/g/'},
      ],
    },
  ]);
});

it('declares the schemes that the app queries', () => {
  const schemes = manifest.queries[0].intent.flatMap(({data = []}) =>
    data.map(({scheme}) => scheme),
  );
  expect(schemes).toEqual(['geo', 'waze', 'https', 'mailto']);
});

it('declares every language', () => {
  const [{locale}] = parseXmlResource(application.localeConfig)['locale-config'];
  expect(locale.map(({name}) => name)).toEqual(LANGUAGES);
});

it('passes the Google Maps key to react-native-maps', () => {
  expect(application['meta-data']).toContainEqual({
    name: 'com.google.android.geo.API_KEY',
    value: '@string/GOOGLE_MAPS_ANDROID_API_KEY',
  });
});

it('has the small icon that notifications name', () => {
  const adapterSource = readProjectFile('src/platform/native/notifeeNotification.ts');
  const [, iconName] = adapterSource.match(/smallIcon: '(\w+)'/);
  expect(listResourceReferences()).toContain(`@drawable/${iconName}`);
});

it('declares the Maven repository that holds app.notifee:core', () => {
  const [, directory] = readProjectFile('android/build.gradle').match(/uri\("\$rootDir\/(.+)"\)/);
  expect(listProjectFiles(`android/${directory}`)).toContain('app/notifee/core/maven-metadata.xml');
});

it.each([
  [
    'react-native-screens',
    'app/src/main/java/app/nowish/MainActivity.kt',
    /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  ],
  [
    'links after process death',
    'app/src/main/java/app/nowish/MainActivity.kt',
    /onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)/,
  ],
  ['Bugsnag', 'app/src/main/java/app/nowish/MainApplication.kt', /Bugsnag\.start\(/],
  ['react-native-config', 'app/build-settings.gradle', /defaultEnvFile[^]+dotenv\.gradle/],
  ['react-native-geolocation-service', 'build.gradle', /playServicesLocationVersion = "21\./],
])('sets up %s in %s', (_library, file, expectedPattern) => {
  expect(readProjectFile(`android/${file}`)).toMatch(expectedPattern);
});
