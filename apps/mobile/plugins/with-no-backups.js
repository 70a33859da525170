const { mkdir, writeFile } = require("node:fs/promises")
const path = require("node:path")
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins")

const RULES_NAME = "no_data_extraction"
const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n")
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`

const EXCLUDE_DOCUMENTS = `    var documentsFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documentsFolder.setResourceValues(noBackup)`

// From Android 12, allowBackup="false" no longer stops a phone-to-phone transfer.
const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`
    return mod
  })

const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml")
      await mkdir(folder, { recursive: true })
      await writeFile(path.join(folder, `${RULES_NAME}.xml`), RULES)
      return mod
    },
  ])

// iOS has no plist key for this: the folder is marked at each launch.
const withDocumentsExcluded = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "no-backups",
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents
    return mod
  })

/** Keeps signatures, receipts and documents out of cloud backups and transfers to a new phone. */
module.exports = (config) =>
  withPlugins(config, [withRulesInManifest, withRulesFile, withDocumentsExcluded])
