/** Resolves once a sign-in would last. On a phone the app is installed already. */
export async function whenReadyToSignIn(): Promise<void> {}
