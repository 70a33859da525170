import type * as Api from "../../../../backend/test/support/api"
import type * as SignIn from "../../../../backend/test/support/sign-in"
import { host } from "../doubles/host"

/** The server's test helpers keep the `fetch` that they find as they load: give them the host's. */
function loadWithHostNetwork() {
  const phones = { fetch, FormData, Blob }
  Object.assign(globalThis, { fetch: host.fetch, FormData: host.FormData, Blob: host.Blob })
  const helpers: typeof Api & typeof SignIn = {
    ...require("../../../../backend/test/support/api"),
    ...require("../../../../backend/test/support/sign-in"),
  }
  Object.assign(globalThis, phones)
  return helpers
}

const helpers = loadWithHostNetwork()
export const { apiClient, boundaryAround, completeSignIn, form, latestCode, SITE_CENTRE } = helpers

// Every test file shares the stand-in, so its fault switch is left out. See wire.ts.
const { url, anonymous, addCompany, mailTo } = helpers.serverAt(process.env.STAND_IN_URL!)
export const server = { url, anonymous, addCompany, mailTo }
