const SUPPORT = "../../../../backend/test/support"

/** One stand-in serves the whole run. Workers start after this, and inherit its address. */
module.exports = async () => {
  require(`${SUPPORT}/build-setup.ts`).setup()
  globalThis.standIn = await require(`${SUPPORT}/stand-in-process.ts`).spawnStandIn()
  process.env.STAND_IN_URL = globalThis.standIn.url
}
