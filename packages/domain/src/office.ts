export const OFFICE_PATH = "/office"

/** Where a browser keeps its sign-in to the office. The demo's page writes it too. */
export const OFFICE_SESSION_KEY = "cwc.office.session"
