import { parse } from '@bacons/xcode/json';
import { DomUtils, parseDocument } from 'htmlparser2';
import path from 'node:path';
import { z } from 'zod';
import { adapterFiles, findMatches, listProjectFiles, readProjectFile, swiftFiles } from './projectFiles';

const PROJECT_PATH = 'ios/Sheaf.xcodeproj/project.pbxproj';
const EMBEDDED_TARGET_NAMES = ['SheafShare', 'SheafWatch', 'SheafWidgets'];

const idsSchema = z.array(z.string()).default([]);
const objectSchema = z.object({
  isa: z.string(),
  name: z.string().optional(),
  path: z.string().optional(),
  fileRef: z.string().default(''),
  shellScript: z.string().default(''),
  buildSettings: z.record(z.string(), z.unknown()).default({}),
  buildConfigurationList: z.string().default(''),
  buildConfigurations: idsSchema,
  buildPhases: idsSchema,
  files: idsSchema,
  fileSystemSynchronizedGroups: idsSchema,
});

const objects = z.record(z.string(), objectSchema).parse(parse(readProjectFile(PROJECT_PATH)).objects);
const targets = Object.values(objects).filter(object => object.isa === 'PBXNativeTarget');
const getObject = (id: string) => objectSchema.parse(objects[id]);
const getTarget = (name: string) => objectSchema.parse(targets.find(target => target.name === name));

function listPhaseFiles(targetName: string, isa: string) {
  const phases = getTarget(targetName).buildPhases.map(getObject);
  return phases
    .flatMap(phase => (phase.isa === isa ? phase.files : []))
    .map(id => getObject(getObject(id).fileRef).path);
}

/** Returns the strings under `key` in the property list that the target's release `setting` names. */
function readPlistStrings(targetName: string, key: string, setting = 'INFOPLIST_FILE') {
  const configurations = getObject(getTarget(targetName).buildConfigurationList).buildConfigurations.map(getObject);
  const plistPath = configurations.find(({ name }) => name === 'Release')?.buildSettings[setting];
  const plist = parseDocument(readProjectFile(`ios/${plistPath}`), { xmlMode: true });
  const keyElement = DomUtils.getElementsByTagName('key', plist).find(element => DomUtils.textContent(element) === key);
  const value = keyElement && DomUtils.nextElementSibling(keyElement);
  if (value?.name === 'true') return ['true'];
  return DomUtils.getElementsByTagName('string', value ?? []).map(element => DomUtils.textContent(element));
}

describe('the Xcode project', () => {
  it('defines every object that it refers to', () => {
    expect(findMatches([PROJECT_PATH], /\b([0-9A-F]{24})\b/g).filter(id => !(id in objects))).toEqual([]);
  });

  it('puts each source file in a target', () => {
    const directories = targets.flatMap(target => target.fileSystemSynchronizedGroups).map(id => getObject(id).path);

    const sourcePaths = listProjectFiles('ios', /\.(swift|mm?)$/);
    expect(sourcePaths.filter(sourcePath => !directories.includes(sourcePath.split('/')[1]))).toEqual([]);
  });

  it('embeds the extensions and the watch app in the app', () => {
    expect(listPhaseFiles('Sheaf', 'PBXCopyFilesBuildPhase').sort()).toEqual([
      'SheafShare.appex',
      'SheafWatch.app',
      'SheafWidgets.appex',
    ]);
  });

  it('copies the assets directory into the app', () => {
    expect(getTarget('Sheaf').buildPhases.map(id => getObject(id).shellScript)).toContainEqual(
      expect.stringContaining('/../assets/'),
    );
  });

  it('has a catalog entry for each colour and image that Swift names', () => {
    const entryNames = listProjectFiles('ios/Shared', /Contents\.json$/).map(
      entry => path.parse(path.dirname(entry)).name,
    );

    const usedNames = findMatches(swiftFiles, /(?:Color\(|Color\(named: |Image\(decorative: )"(\w+)"/g);
    expect(entryNames).toEqual(expect.arrayContaining(usedNames));
  });
});

describe('capabilities', () => {
  const permissions: Record<string, { handler: string; usageKey: string }> = {
    CALENDARS: { handler: 'Calendars', usageKey: 'NSCalendarsFullAccessUsageDescription' },
    CAMERA: { handler: 'Camera', usageKey: 'NSCameraUsageDescription' },
    MICROPHONE: { handler: 'Microphone', usageKey: 'NSMicrophoneUsageDescription' },
    SPEECH_RECOGNITION: { handler: 'SpeechRecognition', usageKey: 'NSSpeechRecognitionUsageDescription' },
  };

  describe.each(findMatches(adapterFiles, /\bIOS\.([A-Z_]+)/g))('the %s permission', name => {
    it('has a usage description', () => {
      expect(readPlistStrings('Sheaf', permissions[name]?.usageKey ?? name)).toEqual([
        expect.stringContaining('Sheaf'),
      ]);
    });

    it('has its handler in the Podfile', () => {
      const [handlerList] = findMatches(['ios/Podfile'], /setup_permissions\(%w\[(.*)\]/g);

      expect(handlerList?.split(' ')).toContain(permissions[name]?.handler);
    });
  });

  it.each(['Sheaf', 'SheafShare', 'SheafWidgets'])('give %s the app group that the code uses', targetName => {
    const usedGroupIds = findMatches([...swiftFiles, ...adapterFiles], /["'](group\.[\w.]+)["']/g);

    expect(readPlistStrings(targetName, 'com.apple.security.application-groups', 'CODE_SIGN_ENTITLEMENTS')).toEqual(
      usedGroupIds,
    );
  });

  it.each([
    ['CFBundleURLSchemes', 'sheaf'],
    ['NSSupportsLiveActivities', 'true'],
    ['UIApplicationSceneManifest', '$(PRODUCT_MODULE_NAME).SceneDelegate'],
    ['UIBackgroundModes', 'audio'],
    ['UIBackgroundModes', 'processing'],
    ['BGTaskSchedulerPermittedIdentifiers', 'com.transistorsoft.sheaf.overnight'],
  ])('include %s: %s', (key, expectedValue) => {
    expect(readPlistStrings('Sheaf', key)).toContain(expectedValue);
  });
});

describe('fonts', () => {
  const fontPaths = listProjectFiles('assets/fonts', /\.ttf$/).map(fontPath => path.relative('assets', fontPath));

  it('of the theme exist as assets', () => {
    const usedNames = findMatches(
      listProjectFiles('src/constants', /\.ts$/),
      /'(\w+-(?:Regular|Medium|\w*Bold|\w*Italic))'/g,
    );

    expect(fontPaths).toEqual(expect.arrayContaining(usedNames.map(name => `fonts/${name}.ttf`)));
  });

  it('and the icon font are registered in the app', () => {
    expect(new Set(readPlistStrings('Sheaf', 'UIAppFonts'))).toEqual(
      new Set([...fontPaths, 'MaterialDesignIcons.ttf']),
    );
  });

  it.each(EMBEDDED_TARGET_NAMES)('that Swift names are bundled and registered in %s', targetName => {
    const expectedFonts = expect.arrayContaining(
      findMatches(swiftFiles, /Font\.custom\("([\w-]+)"/g).map(name => `${name}.ttf`),
    );

    expect(listPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toEqual(expectedFonts);
    expect(readPlistStrings(targetName, 'UIAppFonts')).toEqual(expectedFonts);
  });
});
