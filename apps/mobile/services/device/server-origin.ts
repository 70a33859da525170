/** The rule for the phone's server address, applied when the app is built and when it starts. */
export function serverOrigin(address: string | undefined, rules: { allowHttp: boolean }): string {
  const match = /^(https?):\/\/[^\s/?#@]+\/*$/i.exec(address?.trim() ?? "")
  if (!match) {
    throw new Error(
      "Set EXPO_PUBLIC_SERVER_URL to the server's address with no path, such as https://check.example.com.",
    )
  }
  const { origin, protocol } = new URL(match[0])
  if (protocol !== "https:" && !rules.allowHttp) {
    throw new Error(
      "EXPO_PUBLIC_SERVER_URL must start with https://. Only a development build (APP_VARIANT=development) may use http.",
    )
  }
  return origin
}
