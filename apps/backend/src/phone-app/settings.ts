import * as z from "zod"

const APP_ID_HINT = "must be the app's package name and bundle identifier, like com.example.checkin"
const FINGERPRINT_HINT = "must be SHA-256 fingerprints, like 14:6D:E9:…, separated by commas"
const TEAM_HINT = "must be the ten letters and digits of your Apple team ID"

const storeLink = z.url({ protocol: /^https$/, error: "must be an https address" }).optional()

// keytool prints a fingerprint in capitals with colons, and apksigner in lower case without.
const fingerprints = z
  .string()
  .transform((text) =>
    text
      .toUpperCase()
      .replace(/SHA-?256:|[\s:]/g, "")
      .split(","),
  )
  .refine((list) => list.every((digits) => /^[\dA-F]{64}$/.test(digits)), FINGERPRINT_HINT)
  .transform((list) => list.map((digits) => digits.replace(/..(?!$)/g, "$&:")))

export const phoneAppSettings = z
  .object({
    WEB_APP: z.stringbool("must be on or off").default(true),
    ANDROID_STORE_URL: storeLink,
    IOS_STORE_URL: storeLink,
    APP_ID: z
      .string()
      .trim()
      .regex(/^[\w-]+(\.[\w-]+)+$/, APP_ID_HINT)
      .optional(),
    ANDROID_CERT_SHA256: fingerprints.optional(),
    APPLE_TEAM_ID: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z\d]{10}$/, TEAM_HINT)
      .optional(),
  })
  .refine((given) => given.APP_ID || !(given.ANDROID_CERT_SHA256 || given.APPLE_TEAM_ID), {
    path: ["APP_ID"],
    error: APP_ID_HINT,
  })
export type PhoneAppSettings = z.infer<typeof phoneAppSettings>
