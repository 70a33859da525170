const { CodeGenerator, withAppBuildGradle } = require("expo/config-plugins")

// Gradle reads the environment itself, so no password is written into the project.
const SIGNING = `android {
    signingConfigs {
        release {
            if (System.getenv("ANDROID_KEYSTORE")) {
                storeFile = file(System.getenv("ANDROID_KEYSTORE"))
            }
            storePassword = System.getenv("ANDROID_KEYSTORE_PASSWORD")
            keyAlias = System.getenv("ANDROID_KEY_ALIAS")
            keyPassword = System.getenv("ANDROID_KEY_PASSWORD") ?: System.getenv("ANDROID_KEYSTORE_PASSWORD")
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release
        }
    }
}
gradle.taskGraph.whenReady { graph ->
    def unset = ["ANDROID_KEYSTORE", "ANDROID_KEYSTORE_PASSWORD", "ANDROID_KEY_ALIAS"].findAll { !System.getenv(it) }
    if (graph.hasTask(":app:preReleaseBuild") && unset) {
        throw new GradleException("A release build needs your signing key. Set " + unset.join(", ") + ".")
    }
}`

/** Left alone, the template signs a release with a debug key that anyone can download. */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "release-signing",
      src: mod.modResults.contents,
      newSrc: SIGNING,
      anchor: /^dependencies \{/,
      offset: 0,
      comment: "//",
    }).contents
    return mod
  })
