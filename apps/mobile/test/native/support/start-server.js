const SUPPORT = "../../../../backend/test/support"

/** One stand-in serves the whole run. Workers start after this, and inherit its address. */
module.exports = async () => {
  require(`${SUPPORT}/build-setup.ts`).setup()
  // Every run starts at 11:00, so that no test crosses midnight or a working day's start by chance.
  process.env.CLOCK_SHIFT_MS = String(new Date().setHours(11, 0, 0, 0) - Date.now())
  globalThis.standIn = await require(`${SUPPORT}/stand-in-process.ts`).spawnStandIn({
    NODE_OPTIONS: `--require ${JSON.stringify(require.resolve("./server-clock"))}`,
  })
  process.env.STAND_IN_URL = globalThis.standIn.url
}
