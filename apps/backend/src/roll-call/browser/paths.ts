export const PAGE_PATH = "/roll-call"
export const LIST_PATH = `${PAGE_PATH}/list`
export const SCRIPT_PATH = `${PAGE_PATH}/page.js`
/** Beside the page and not under it, because a service worker can't reach above its own folder. */
export const OFFLINE_SCRIPT_PATH = `${PAGE_PATH}-offline.js`
