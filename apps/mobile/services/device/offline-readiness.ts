/**
 * Call this once signed in, so that scanning and reading still work when the signal goes.
 * Never throws. A phone has nothing to fetch: it is all in the app.
 */
export async function prepareForOffline(): Promise<void> {}
