import type { ErrorBody } from "@cwc/domain"
import { element } from "../../http/browser/dom"
import type { CodeAccepted, CodeSent, ScriptWords } from "../code-schemas"
import { SIGN_IN_PATHS } from "../paths"

const REQUEST_TIMEOUT_MS = 40_000
const words: ScriptWords = JSON.parse(element("sign-in").dataset.words ?? "")

const addressStep = element<HTMLFormElement>("address-step")
const codeStep = element<HTMLFormElement>("code-step")
const employerStep = element("employer-step")
const doneStep = element("done-step")
const addressField = element<HTMLInputElement>("address")
const codeField = element<HTMLInputElement>("code")
const progress = element("progress")

const oauthQuery = location.search.slice(1)
let loginHint = new URLSearchParams(location.hash.slice(1)).get("hint")

class Refused extends Error {}

async function post<Answer>(path: string, body: object): Promise<Answer> {
  const timeout = new AbortController()
  setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS)
  const response = await fetch(path, {
    method: "POST",
    headers: {
      "content-type": "application/json",
      "accept-language": document.documentElement.lang,
    },
    body: JSON.stringify(body),
    credentials: "omit",
    signal: timeout.signal,
  })
  if (response.ok) return response.json()
  const { error }: ErrorBody = await response.json()
  // The server's own wording promises a retry, which only the app's queue makes.
  const isOurFault = error.code === "server_error"
  throw new Refused(isOurFault ? words.ourFault : error.message)
}

function show(shown: HTMLElement): void {
  for (const step of [addressStep, codeStep, employerStep, doneStep]) step.hidden = step !== shown
  shown.querySelector<HTMLElement>("input, [tabindex]")?.focus()
}

function report(step: HTMLElement, message: string): void {
  step.querySelector("[role=alert]")?.replaceChildren(message)
  step.querySelector("input")?.setAttribute("aria-invalid", String(message !== ""))
}

/** Runs a step's request with its buttons off, and puts any failure beside its field. */
async function run(step: HTMLElement, work: () => Promise<void>): Promise<void> {
  const buttons = step.querySelectorAll("button")
  report(step, "")
  for (const button of buttons) button.disabled = true
  try {
    await work()
  } catch (error) {
    report(step, error instanceof Refused ? error.message : words.noSignal)
    step.querySelector("input")?.focus()
  }
  for (const button of buttons) button.disabled = false
}

async function sendCode(to: string | null, replace: boolean): Promise<void> {
  progress.textContent = words.sending
  try {
    const sent = await post<CodeSent>(SIGN_IN_PATHS.sendCode, {
      oauthQuery,
      loginHint: to,
      replace,
    })
    loginHint = sent.loginHint
    // Kept in the address, so that a reload comes back to this step.
    history.replaceState(null, "", `#${new URLSearchParams({ hint: loginHint })}`)
    progress.textContent = (replace ? words.sentAgain : words.sent).replace("%s", () => sent.sentTo)
    if (replace) codeField.value = ""
    show(codeStep)
  } catch (error) {
    progress.textContent = words.notSent
    throw error
  }
}

function returnToApp(redirectUrl: string): void {
  element<HTMLAnchorElement>("return").href = redirectUrl
  element<HTMLAnchorElement>("cancel").hidden = true
  show(doneStep)
  location.replace(redirectUrl)
}

async function checkCode(): Promise<void> {
  const request = { oauthQuery, loginHint, code: codeField.value }
  const { redirectUrl, choice } = await post<CodeAccepted>(SIGN_IN_PATHS.checkCode, request)
  if (!choice) return returnToApp(redirectUrl)

  const buttons = choice.employers.map(({ companyId, employerName }) => {
    const button = document.createElement("button")
    button.className = "button secondary"
    button.textContent = employerName
    button.onclick = () =>
      run(employerStep, async () => {
        await post(SIGN_IN_PATHS.chooseEmployer, { ticket: choice.ticket, companyId })
        returnToApp(redirectUrl)
      })
    return button
  })
  element("employers").replaceChildren(...buttons)
  show(employerStep)
}

function onSubmit(step: HTMLFormElement, work: () => Promise<void>): void {
  step.oninput = () => report(step, "")
  step.onsubmit = (event) => {
    event.preventDefault()
    void run(step, work)
  }
}

onSubmit(addressStep, () => sendCode(addressField.value, false))
onSubmit(codeStep, checkCode)
element<HTMLButtonElement>("resend").onclick = () => run(codeStep, () => sendCode(loginHint, true))

show(loginHint ? codeStep : addressStep)
if (loginHint) void run(codeStep, () => sendCode(loginHint, false))
