import { OPERATOR_KEY } from "../support/api"
import { keyFor, linkTo } from "../support/roll-call"
import { addStaff } from "../support/staff"
import { type Contents, readEverything } from "./catalogue"
import {
  addPerson,
  addWorkplace,
  type Person,
  type Server,
  signOff,
  type Workplace,
} from "./person"

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

export type Role = "worker" | "owner" | "site_manager" | "payroll" | "warden" | "operator"

/** What each role may not see even of the people and sites that it deals with. */
const CLOSED_TO: Record<Exclude<Role, "operator">, (keyof Person["markers"])[]> = {
  worker: ["visitors", "gateCodes"],
  owner: [],
  site_manager: ["account", "pay"],
  payroll: ["account", "positions", "cards", "declarations", "signOff", "visitors", "gateCodes"],
  warden: ["account", "positions", "pay", "cards", "declarations", "signOff", "gateCodes"],
}

/** The ids that appear only in rows which name this worker, site or company. */
export function idsOwnedBy(ownerId: string, contents: Contents) {
  const rows = Object.values(contents).flat()
  const idsIn = (some: string[]) => some.flatMap((row) => row.match(UUID) ?? [])
  const elsewhere = new Set(idsIn(rows.filter((row) => !row.includes(ownerId))))
  const theirs = idsIn(rows.filter((row) => row.includes(ownerId)))
  return [...new Set(theirs)].filter((id) => !elsewhere.has(id))
}

export function tracesIn(text: string, traces: string[]) {
  const lowered = text.toLowerCase()
  return traces.filter((trace) => lowered.includes(trace.toLowerCase()))
}

export interface Caller {
  name: string
  role?: Role
  bearer?: string
  /** Whose records they use when acting for themselves. */
  actsFor?: Person
  /** A warden's link that was made without `canSignIn`. */
  onlyCallsTheRoll?: boolean
  /** What marks other people's rows, which they may neither read nor change. */
  notTheirs: string[]
  /** That, and what their role may not read of their own people. */
  mustNotSee: string[]
}

/** Two companies on one server, and everyone who might call it. The subject works on two sites. */
export async function buildWorld(server: Server) {
  const employer = await server.addCompany("Alderbuild")
  const rival = await server.addCompany("Birchworks")
  const people = await Promise.all([
    addPerson(employer, "Ownerby"),
    addPerson(employer, "Mateson"),
    addPerson(rival, "Farside"),
  ])
  const [subject, colleague, outsider] = people
  const secondSite = await addWorkplace(employer, subject.worker, 6)
  const secondSiteRefs = {
    ...secondSite.refs,
    ...(await signOff(subject.worker, { id: secondSite.refs.assignment })),
  }
  const { token: revoked } = await server.anonymous.post("/stand-in/tokens", {
    workerId: subject.worker.id,
  })
  await server.anonymous.post("/oauth2/revoke", { token: revoked })
  const removed = await addStaff(server, employer)

  const contents = await readEverything(server.database.system)
  const of = ({ traces, worker }: Person) => [...traces, ...idsOwnedBy(worker.id, contents)]
  const beside = ({ others }: Person) =>
    others.flatMap(({ id, fullName }) => [fullName, ...idsOwnedBy(id, contents)])
  const at = ({ traces, refs }: Workplace) => [...Object.values(traces), ...Object.values(refs)]
  const crewOf = (person: Person) => [...of(person), ...beside(person)]
  const siteOf = (person: Person) => [...crewOf(person), ...at(person.workplace)]
  const second = [...at(secondSite), ...Object.values(secondSiteRefs)]
  const firmOf = ({ company }: Person) => [company.name, ...idsOwnedBy(company.id, contents)]
  const employers = [firmOf(subject), siteOf(subject), siteOf(colleague), second].flat()
  const rivals = [firmOf(outsider), siteOf(outsider)].flat()

  async function credentialFor(role: Role, { company, worker, workplace }: Person) {
    if (role === "worker") return worker.token
    if (role === "warden") return workplace.gate.bearer
    const siteIds = role === "site_manager" ? [workplace.site.id] : []
    // One company's staff sign in, and the other's use keys.
    return company === employer
      ? (await addStaff(server, company, { role, siteIds, fullName: `The ${role}` })).token
      : (await keyFor(server, company.admin, role, siteIds)).bearer
  }
  async function as(
    name: string,
    role: keyof typeof CLOSED_TO,
    actsFor: Person,
    ...others: string[][]
  ): Promise<Caller> {
    const notTheirs = [...new Set([others, actsFor === outsider ? employers : rivals].flat(2))]
    const closed = people.flatMap(({ markers }) => CLOSED_TO[role].flatMap((kind) => markers[kind]))
    const bearer = await credentialFor(role, actsFor)
    return { name, role, bearer, actsFor, notTheirs, mustNotSee: [...notTheirs, ...closed] }
  }
  const everything = [...new Set([...employers, ...rivals])]
  const stranger = { notTheirs: everything, mustNotSee: everything }

  const gateLink = await as("the site's gate link", "warden", subject, siteOf(colleague), second)
  const callers: Caller[] = [
    { name: "nobody", ...stranger },
    await as("the worker", "worker", subject, beside(subject), crewOf(colleague)),
    await as("a colleague", "worker", colleague, beside(colleague), crewOf(subject)),
    await as("another company's worker", "worker", outsider, beside(outsider)),
    await as("the owner", "owner", subject),
    await as("another company's owner", "owner", outsider),
    await as("payroll", "payroll", subject),
    await as("another company's payroll", "payroll", outsider),
    await as("the site's manager", "site_manager", subject, siteOf(colleague), second),
    await as("another site's manager", "site_manager", colleague, siteOf(subject), second),
    await as("another company's manager", "site_manager", outsider),
    gateLink,
    {
      ...gateLink,
      name: "the site's roll-call link",
      bearer: (await linkTo(employer.admin, subject.workplace.site)).api.bearer,
      onlyCallsTheRoll: true,
    },
    await as("another site's link", "warden", colleague, siteOf(subject), second),
    await as("another company's link", "warden", outsider),
    { name: "the operator", role: "operator", bearer: OPERATOR_KEY, ...stranger },
    { name: "a revoked token", bearer: revoked, ...stranger },
    { name: "a removed owner", bearer: removed.token, ...stranger },
  ]
  await employer.admin.delete(`/admin/staff/${removed.id}`)
  await server.mailTo("")

  /** By worker id, the text that shows an answer to be about them. */
  const workerTraces = new Map<string, string[]>(
    people
      .flatMap(({ worker, others }) => [worker, ...others])
      .map(({ id, fullName, email }) => [id, [fullName, email, ...idsOwnedBy(id, contents)]]),
  )
  for (const { worker, traces } of people) workerTraces.get(worker.id)!.push(...traces)
  return { subject, outsider, secondSiteRefs, callers, stranger, workerTraces }
}
