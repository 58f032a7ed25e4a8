const { writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET = 'ExpoWidgetsTarget';
const CATALOGUE = 'Localizable.xcstrings';

/**
 * iOS's widget gallery looks the English description up in the widget's own bundle, to which Expo
 * adds no translations. This gives it those of Android's widget.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const localizations = Object.fromEntries(
      Object.entries(mod.locales ?? {}).map(([language, file]) => {
        const value = require(join(projectRoot, String(file))).android.widget_today_description;
        return [language, { stringUnit: { state: 'translated', value } }];
      }),
    );
    const strings = { [localizations.en?.stringUnit.value]: { localizations } };
    writeFileSync(
      join(platformProjectRoot, TARGET, CATALOGUE),
      JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }),
    );

    const project = mod.modResults;
    if (!project.hasFile(CATALOGUE)) {
      const targetUuid = project.findTargetKey(TARGET);
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
      const file = { filepath: CATALOGUE, groupName: TARGET, isBuildFile: true };
      IOSConfig.XcodeUtils.addResourceFileToGroup({ ...file, project, targetUuid });
      // Xcode would copy a file of an unknown type, and not compile it.
      project.hasFile(CATALOGUE).lastKnownFileType = 'text.json.xcstrings';
    }
    return mod;
  });
