import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import fs from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';

const APP = path.resolve('ios/Plywave');
const project = XcodeProject.open(path.resolve('ios/Plywave.xcodeproj/project.pbxproj'));
const target = project.rootObject.getMainAppTarget('ios');

const appFiles = pattern => fs.readdirSync(APP, { recursive: true }).filter(name => pattern.test(name)).sort();
const filesOf = phase => phase.props.files.map(file => path.relative(APP, file.props.fileRef.getRealPath())).sort();
const read = name => fs.readFileSync(path.join(APP, name), 'utf8');

test('every source and resource is in the target, and nothing else is', () => {
  expect(filesOf(target.getSourcesBuildPhase())).toEqual(appFiles(/\.(swift|mm?)$/));
  expect(filesOf(target.getResourcesBuildPhase())).toEqual(appFiles(/\.(wav|xcassets|xcprivacy)$/));
});

test.each(['Debug', 'Release'])('%s builds our own app for iPhone, iPad and Mac', name => {
  const { buildConfigurations } = target.props.buildConfigurationList.props;
  expect(buildConfigurations.find(({ props }) => props.name === name).props.buildSettings).toMatchObject({
    PRODUCT_BUNDLE_IDENTIFIER: 'app.plywave.Plywave',
    MARKETING_VERSION: version,
    CODE_SIGN_ENTITLEMENTS: 'Plywave/Plywave.entitlements',
    TARGETED_DEVICE_FAMILY: '1,2',
    SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD: 'YES',
  });
});

test('Info.plist declares the scene, multitasking, the launch screen and the pack file type', () => {
  const info = plist.parse(read('Info.plist'));
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(scene.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
  expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(info.UIRequiresFullScreen).toBeUndefined();
  expect(info.UIBackgroundModes).toBeUndefined();
  expect(info.NSPhotoLibraryUsageDescription).toMatch(/Plywave/);

  const { UIColorName, UIImageName } = info.UILaunchScreen;
  expect(appFiles(new RegExp(`/(${UIColorName}.colorset|${UIImageName}.imageset)$`))).toHaveLength(2);

  const [type] = info.UTExportedTypeDeclarations;
  expect(type.UTTypeTagSpecification['public.filename-extension']).toEqual(['plywave']);
  expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([type.UTTypeIdentifier]);
});

test('the entitlements name one iCloud Documents container, which follows the bundle id', () => {
  const containers = ['iCloud.$(PRODUCT_BUNDLE_IDENTIFIER)'];
  expect(plist.parse(read('Plywave.entitlements'))).toEqual({
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': containers,
    'com.apple.developer.ubiquity-container-identifiers': containers,
  });
});

test('the privacy manifest collects nothing, and gives a reason for reading disk space', () => {
  const privacy = plist.parse(read('PrivacyInfo.xcprivacy'));
  expect(privacy).toMatchObject({ NSPrivacyCollectedDataTypes: [], NSPrivacyTracking: false });
  expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['E174.1'],
  });
});

test('every asset names images that exist, and the icon is 1024 pixels with no alpha', () => {
  const named = appFiles(/Contents\.json$/).flatMap(name =>
    (JSON.parse(read(name)).images ?? []).map(({ filename }) => path.join(path.dirname(name), filename)),
  );
  expect(named).toEqual(appFiles(/\.png$/));
  const png = fs.readFileSync(path.join(APP, appFiles(/AppIcon\.png$/)[0]));
  const RGB = 2;
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, RGB]);
});
