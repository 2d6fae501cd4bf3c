import { constantCase } from 'es-toolkit';
import { DomUtils, parseDocument } from 'htmlparser2';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import {
  adapterFiles,
  findMatches,
  KOTLIN_DIRECTORY,
  kotlinFiles,
  listProjectFiles,
  readProjectFile,
  ROOT_DIRECTORY,
} from './projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const manifest = parseDocument(readProjectFile(MANIFEST_PATH), { xmlMode: true });

function listAttributes(tagName: string, attributeName = 'android:name') {
  return DomUtils.getElementsByTagName(tagName, manifest).flatMap(element => element.attribs[attributeName] ?? []);
}

const declaredPermissions = listAttributes('uses-permission').map(name => name.replace('android.permission.', ''));

it.each(kotlinFiles)('compiles %s in the package of its directory', filePath => {
  const [packageName] = findMatches([filePath], /^package (.+)/g);

  expect(path.dirname(filePath)).toBe(`android/app/src/main/java/${packageName?.replaceAll('.', '/')}`);
});

it('declares each permission that an adapter requests', () => {
  const requestedPermissions = [...findMatches(adapterFiles, /\bANDROID\.([A-Z_]+)/g), 'POST_NOTIFICATIONS'];

  expect(declaredPermissions).toEqual(expect.arrayContaining(requestedPermissions));
});

it('declares the permission of each foreground service type', () => {
  const serviceTypes = listAttributes('service', 'android:foregroundServiceType').flatMap(types => types.split('|'));

  const servicePermissions = declaredPermissions.filter(name => name.startsWith('FOREGROUND_SERVICE_'));
  expect(new Set(servicePermissions)).toEqual(
    new Set(serviceTypes.map(type => `FOREGROUND_SERVICE_${constantCase(type)}`)),
  );
});

it.each(['react-native-android-widget', 'react-native-audio-api', 'react-native-notify-kit'])(
  'declares a service that %s implements',
  packageName => {
    const sourcePaths = listProjectFiles(`node_modules/${packageName}/android/src/main`, /Service\.(java|kt)$/);
    const classNames = sourcePaths.map(sourcePath =>
      sourcePath.replace(/^.*\/(java|kotlin)\/|\.\w+$/g, '').replaceAll('/', '.'),
    );

    expect(listAttributes('service').filter(name => classNames.includes(name))).toHaveLength(1);
  },
);

it('declares exactly the activities and widgets that Kotlin defines', () => {
  const declaredNames = [...listAttributes('activity'), ...listAttributes('receiver')].map(name =>
    name.split('.').at(-1),
  );

  const definedNames = findMatches(kotlinFiles, /^class (\w+) : (?:\w+Activity|RNWidgetProvider)\(/gm);
  expect(declaredNames.sort()).toEqual(definedNames.sort());
});

it('replaces the widget library’s image provider under the same authority', () => {
  const libraryManifestPath = 'node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml';
  const [authority] = findMatches([libraryManifestPath], /android:authorities="(.+)"/g);

  expect(DomUtils.getElementsByTagName('provider', manifest).map(provider => provider.attribs)).toMatchObject([
    { 'android:authorities': authority, 'tools:node': 'remove' },
    { 'android:authorities': authority, 'android:name': '.widget.WidgetImageProvider' },
  ]);
});

it('has a JavaScript component for each widget', () => {
  const providerNames = findMatches([`${KOTLIN_DIRECTORY}/widget/Widgets.kt`], /^class (\w+)/gm);

  const componentNames = listProjectFiles('src/platform/native/surfaces', /\/[A-Z]\w+Widget\.tsx$/).map(
    file => path.parse(file).name,
  );
  expect(componentNames.sort()).toEqual(providerNames.sort());
});

it('defines each string, style, colour, drawable and XML resource that it refers to', () => {
  const resourcePaths = listProjectFiles('android/app/src/main/res', /\.xml$/);
  const definedNames = [
    ...resourcePaths.map(resourcePath => resourcePath.replace(/^.*\/res\/|-\w+|\.xml$/g, '')),
    ...findMatches(resourcePaths, /<((?:string|style|color) name="\w+)"/g).map(tag => tag.replace(' name="', '/')),
  ];

  const usedNames = [
    ...findMatches([MANIFEST_PATH, ...resourcePaths], /@((?:string|style|color|drawable|mipmap|xml)\/(?!abc_)\w+)/g),
    ...findMatches(kotlinFiles, /(?<![\w.])R\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
  ];
  expect(usedNames.filter(name => !definedNames.includes(name))).toEqual([]);
});

describe('Firebase and Play services', () => {
  it('are named by no library but react-native-device-info', () => {
    const gradlePaths = Object.keys(dependencies)
      .map(packageName => `node_modules/${packageName}/android/build.gradle`)
      .filter(gradlePath => existsSync(path.join(ROOT_DIRECTORY, gradlePath)));

    const matchingPaths = gradlePaths.filter(gradlePath =>
      /com\.google\.(firebase|mlkit|android\.gms)/.test(readProjectFile(gradlePath)),
    );
    expect(matchingPaths).toEqual(['node_modules/react-native-device-info/android/build.gradle']);
  });

  it('get none of the version properties that make react-native-device-info link them', () => {
    const buildSettings = listProjectFiles('android', /\.(gradle|properties)$/)
      .map(readProjectFile)
      .join();

    expect(buildSettings).not.toMatch(/firebase|playServices/i);
  });
});
