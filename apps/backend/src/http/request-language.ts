import { firstSpoken, type Translator, translatorFor } from "@cwc/domain"
import type { FastifyRequest } from "fastify"
import Negotiator from "negotiator"

/** Follows Accept-Language, unless OpenID Connect's `ui_locales` names a language that we have. */
export function translatorOf(request: FastifyRequest, uiLocales = ""): Translator {
  const wanted = [...uiLocales.split(" "), ...new Negotiator(request).languages()]
  return translatorFor(firstSpoken(wanted) ?? "en")
}

/** Staff and wardens read English, whatever their browser asks for. */
export function isFromWorker({
  caller,
  routeOptions: { config, url = "" },
}: FastifyRequest): boolean {
  if (caller) return caller.role === "worker"
  return Boolean(config?.callers?.includes("worker")) || /^\/auth\/(?!staff\/)/.test(url)
}
