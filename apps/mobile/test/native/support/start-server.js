const STAND_IN = "../../../../backend/test/support/stand-in-process.ts"

/** One stand-in serves the whole run. Workers start after this, and inherit its address. */
module.exports = async () => {
  globalThis.standIn = await require(STAND_IN).spawnStandIn()
  process.env.STAND_IN_URL = globalThis.standIn.url
}
