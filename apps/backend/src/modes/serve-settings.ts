import { APP_NAME } from "@cwc/domain"
import * as z from "zod"
import { DEFAULT_POOL_SIZE } from "../db/pool"
import { LOOPBACK } from "./lifecycle"
import { portSetting } from "./settings"

const MIN_SECRET_LENGTH = 32
const SECRET_HINT = `must be ${MIN_SECRET_LENGTH} or more characters with no spaces; make one with: openssl rand -hex 32`
const PUBLIC_HINT = "must be an https address with no path, like https://checkin.example.com"
const SMTP_HINT =
  "must be like smtp://user:password@mail.example.com:587, with the password percent-encoded"
const FROM_HINT = "must be like checkin@example.com or Site Office <checkin@example.com>"
const PROXY_HINT = "must be none, or proxies' addresses separated by commas, like 10.0.0.0/24"
const EVERYONE_HINT =
  "must not hold a /0 range, which lets any caller forge their address; give your proxy's own range, like 10.0.0.0/8"
const POOL_HINT = "must be a number of connections, from 1 to 100"

const secret = z
  .string(SECRET_HINT)
  .trim()
  .regex(new RegExp(`^\\S{${MIN_SECRET_LENGTH},}$`), SECRET_HINT)

const url = (protocol: RegExp, error: string): z.ZodType<URL, string> =>
  z.url({ protocol, error }).transform((text) => new URL(text))

const isPercentEncoded = (text: string): boolean => !/%(?![\da-f]{2})/i.test(text)

const sender = z
  .string()
  .trim()
  .transform((text) => {
    const [, name, address = text] = /^"?(.*?)"?\s*<(.*)>$/.exec(text) ?? []
    return { name: name || APP_NAME, address }
  })
  .refine(({ address }) => z.email().safeParse(address).success, FROM_HINT)

const proxy = z.union([z.literal("loopback"), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
const proxies = z
  .string()
  .trim()
  .transform((text) => (text === "none" ? [] : text.split(/\s*,\s*/)))
  .refine((list) => z.array(proxy).safeParse(list).success, PROXY_HINT)
  .refine((list) => !list.some((range) => range.endsWith("/0")), EVERYONE_HINT)

export const serveSettings = z.object({
  DATABASE_URL: z
    .string("must be like postgres://cwc:password@127.0.0.1/cwc")
    .trim()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  DATABASE_POOL_SIZE: z.coerce
    .number(POOL_HINT)
    .int(POOL_HINT)
    .min(1, POOL_HINT)
    .max(100, POOL_HINT)
    .default(DEFAULT_POOL_SIZE),
  PUBLIC_URL: url(/^https$/, PUBLIC_HINT).refine(
    ({ href, origin }) => href === `${origin}/`,
    PUBLIC_HINT,
  ),
  SMTP_URL: url(/^smtps?$/, SMTP_HINT).refine(
    ({ hostname, username, password }) =>
      hostname !== "" && isPercentEncoded(`${username}:${password}`),
    SMTP_HINT,
  ),
  MAIL_FROM: sender.optional(),
  OPERATOR_KEY: secret,
  AUTH_SECRET: secret,
  PORT: portSetting,
  HOST: z.string().trim().default(LOOPBACK),
  TRUST_PROXY: proxies.default(["loopback"]),
})
