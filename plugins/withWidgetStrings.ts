import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withStringsXml,
  withXcodeProject,
} from 'expo/config-plugins';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import nativeStrings from './nativeStrings.json';

const IOS_TARGET_NAME = 'ExpoWidgetsTarget';
const WIDGET_KEYS = ['widgetName', 'widgetDescription'] as const;

/** The part of the `xcode` package that is used here. The package ships no types. */
interface XcodeProject {
  buildPhase(name: string, targetUuid: string): string | undefined;
  addBuildPhase(files: string[], type: string, name: string, targetUuid: string): void;
}

/** Adds the default of the string that `locales` translates. */
const withAndroidWidgetName: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const item = AndroidConfig.Resources.buildResourceItem({
      name: 'widget_name',
      value: nativeStrings.en.widgetName,
    });
    AndroidConfig.Strings.setStringItem([item], mod.modResults);
    // react-native-android-widget marks its description as untranslatable.
    const description = mod.modResults.resources.string?.find(
      ({ $ }) => $.name === 'widget_upnext_description',
    );
    delete description?.$.translatable;
    return mod;
  });

/** `locales` reaches only the app's bundle. The widget extension looks up its English texts in its own. */
const withIosWidgetTranslations: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults as XcodeProject;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, IOS_TARGET_NAME);
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }

    for (const [language, strings] of Object.entries(nativeStrings)) {
      const groupName = `${IOS_TARGET_NAME}/${language}.lproj`;
      const directory = path.join(mod.modRequest.platformProjectRoot, groupName);
      const lines = WIDGET_KEYS.map(
        (key) => `${JSON.stringify(nativeStrings.en[key])} = ${JSON.stringify(strings[key])};\n`,
      );
      mkdirSync(directory, { recursive: true });
      writeFileSync(path.join(directory, 'Localizable.strings'), lines.join(''));

      const filepath = `${language}.lproj/Localizable.strings`;
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName,
        project,
        targetUuid,
        isBuildFile: true,
      });
    }
    return mod;
  });

/** Localizes the widget's name and description. List it before the widget plugins, since mods run in reverse. */
const withWidgetStrings: ConfigPlugin = (config) => withIosWidgetTranslations(withAndroidWidgetName(config));

export default withWidgetStrings;
