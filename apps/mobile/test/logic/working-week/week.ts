import { DAY_MS, HOUR_MS, MINUTE_MS } from "@cwc/domain"
import { expect, vi } from "vitest"
import { seededRandom } from "../queue/simulation/world"
import { openOffice } from "./office"
import { openPhone, type Wire } from "./phone"

export const MONDAY = Date.UTC(2026, 2, 2)

/** What really happened, which neither the app nor the server is told. */
interface Shift {
  clientId: string
  qrToken: string
  siteNameShown: string
  signedOldTerms: boolean
  leftAt?: number
  /** The app said that this check-in was refused or lost. */
  wasDisowned?: boolean
}

function checkRecords(shifts: Shift[], records, withdrawnAt: Map<string, number>) {
  for (const shift of shifts.filter(({ wasDisowned }) => !wasDisowned)) {
    const record = records.find(({ clientId }) => clientId === shift.clientId)
    expect(record, "A check-in was lost in silence").toBeDefined()
    const { reviewFlags, endedAt, syncedAt, checkOutSource, siteName } = record
    expect(siteName, "The record has another name than was shown").toBe(shift.siteNameShown)
    if (shift.signedOldTerms)
      expect(reviewFlags, "Old terms are unmarked").toContain("earlier_version")
    if (withdrawnAt.get(shift.qrToken)! < Date.parse(syncedAt))
      expect(reviewFlags, "A withdrawn code is unmarked").toContain("access_withdrawn")
    if (checkOutSource === "phone" && !reviewFlags.includes("missed_check_out"))
      expect(Date.parse(endedAt), "A wrong end is unmarked").toBe(shift.leftAt)
    if (checkOutSource === "stated" || checkOutSource === "guessed")
      expect(reviewFlags, "A doubtful end is unmarked").toContain("missed_check_out")
  }
}

/** Lives five days, checking the app after every step. Gives the kinds of trouble that came up. */
export async function liveWeek(server, seed: number, wire?: Wire): Promise<string[]> {
  const random = seededRandom(seed)
  const oneOf = <T>(...choices: T[]) => choices[Math.floor(random() * choices.length)]
  vi.setSystemTime(MONDAY)
  const office = await openOffice(server)
  const phone = await openPhone(server.url, office.worker, wire)
  const shifts: Shift[] = []
  const met: string[] = []
  const story: string[] = []
  const tell = (event: string) =>
    story.push(`${new Date().toISOString()} ${event}, signal ${phone.signal}`)
  const lastListed = new Map<string | undefined, number>()
  let believedOpen: string | undefined
  let restore = async () => {}

  async function checkScreen() {
    const { visit, isGreen, removal, refusals } = phone.shows()
    const listedAt = await office.listedAt()
    lastListed.set(listedAt, Date.now())
    if (isGreen) {
      const age = Date.now() - (lastListed.get(visit!.siteId) ?? 0)
      expect(age, "Green, and not on the roll call").toBeLessThanOrEqual(5 * MINUTE_MS)
    } else if (visit) met.push(visit.reported ? "unconfirmed" : "unsent")
    if (believedOpen && !visit)
      expect(removal ?? refusals[0], "Taken off the roll call in silence").toBeDefined()

    tell(
      `app: ${isGreen ? "green" : visit ? "amber" : "off site"}, ${listedAt ? "listed" : "not listed"}`,
    )
    if (removal) met.push(removal.cause)
    const disowned = [
      ...refusals.map(({ clientId }) => clientId),
      removal?.cause === "lost" && believedOpen,
    ]
    for (const shift of shifts) shift.wasDisowned ||= disowned.includes(shift.clientId)
    await phone.acknowledge()
    believedOpen = visit?.clientId
    return { listedAt, greenAt: isGreen ? visit!.siteId : undefined }
  }

  async function at(time: number, step: () => Promise<unknown>) {
    vi.setSystemTime(time)
    await checkScreen()
    if (random() < 0.4) phone.signal = oneOf("good", "good", "fading", "none")
    tell(step.name)
    await step()
    await checkScreen()
    vi.setSystemTime(time + MINUTE_MS)
    await phone.poll()
    const { listedAt, greenAt } = await checkScreen()
    if (phone.signal === "good")
      expect(greenAt, "With signal, app and roll call differ").toBe(listedAt)
  }

  async function arrive() {
    const site = oneOf(office.sites[0], ...office.sites)
    const pass = await phone.scan(site.qrToken)
    if (!pass) return office.signIn(site)
    const forgotten = phone.shows().visit
    if (forgotten && (forgotten.siteId !== site.id || random() < 0.5)) {
      const shift = shifts.find(({ clientId }) => clientId === forgotten.clientId)
      await phone.checkOut(oneOf(null, shift ? shift.leftAt! - HOUR_MS : null))
    }
    believedOpen = await phone.checkIn(pass)
    shifts.push({
      clientId: believedOpen,
      qrToken: pass.qrToken,
      siteNameShown: pass.site.name,
      signedOldTerms: pass.site.agreementVersion < site.agreementVersion,
    })
  }

  async function leave() {
    for (const shift of shifts) shift.leftAt ??= Date.now()
    if (random() < 0.4 || !phone.shows().visit) return
    tell("check out")
    await phone.checkOut()
    believedOpen = undefined
  }

  function mishap() {
    const { rename, changeAgreement, replacePoster, closeVisit } = office
    const { visit } = phone.shows()
    // By chance alone, a code would seldom be withdrawn while a check-in made with it is unsent.
    if (visit?.reported === false && random() < 0.5) {
      tell("replacePoster")
      return replacePoster(office.sites.find(({ id }) => id === visit.siteId))
    }
    const step = oneOf(rename, changeAgreement, replacePoster, closeVisit, phone.restart, restore)
    tell(step.name || "restore")
    return step(oneOf(office.sites[0], ...office.sites))
  }

  try {
    for (let day = MONDAY; day < MONDAY + 5 * DAY_MS; day += DAY_MS) {
      restore = await office.backUp()
      await at(day + 7 * HOUR_MS, arrive)
      await at(day + 11 * HOUR_MS, mishap)
      await at(day + 16 * HOUR_MS, leave)
      await at(day + 19 * HOUR_MS, mishap)
    }
    vi.setSystemTime(MONDAY + 7 * DAY_MS)
    phone.signal = "good"
    await phone.poll()
    await checkScreen()
    const records = await office.records()
    checkRecords(shifts, records, office.withdrawnAt)
    return [...met, ...records.flatMap((record) => [...record.reviewFlags, record.checkOutSource])]
  } catch (error) {
    error.message = `${error.message}\nSeed ${seed}:\n${story.join("\n")}`
    throw error
  } finally {
    await phone.app.close()
  }
}
