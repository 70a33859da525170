const { CodeGenerator, withMainActivity } = require("expo/config-plugins")

const DROP_OLD_LINK = `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) intent.data = null`

/** Android repeats the link that first opened the app, so Recents would reopen the declaration at home. */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "links-opened-once",
      src: mod.modResults.contents,
      newSrc: DROP_OLD_LINK,
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: "//",
    }).contents
    return mod
  })
