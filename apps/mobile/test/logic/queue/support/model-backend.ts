import { type Backend, errorReply, fact, idOf, type Reply, routeOf } from "./backend"

const ID = idOf(0)
const AT = "2026-03-02T07:42:00.000Z"
const nulls = (names: string) => Object.fromEntries(names.split(" ").map((name) => [name, null]))

// One body that fits the schema of every answer but for its state. The queue only passes it on.
const ANSWER = {
  ...Object.fromEntries(
    "id clientId workerId companyId siteId attendanceId documentId"
      .split(" ")
      .map((key) => [key, ID]),
  ),
  ...Object.fromEntries(
    "siteName description type number employerName authSubject fullName email trade"
      .split(" ")
      .map((key) => [key, "Example"]),
  ),
  ...Object.fromEntries(
    "reviewFlags rams signedCopies entries history receiptUrls receipts requiredCertTypes complianceReasons"
      .split(" ")
      .map((key) => [key, []]),
  ),
  ...nulls("checkInLat checkInLng checkInAccuracyM checkOutAt checkOutLat checkOutLng"),
  ...nulls("checkOutMethod stampedCopyUrl disputeReason adminNote deletionRequestedAt"),
  ppe: true,
  ramsAck: true,
  fitForWork: true,
  masterAgreementAccepted: true,
  verified: false,
  phoneVerified: false,
  complianceStatus: "compliant",
  checkInAt: AT,
  syncedAt: AT,
  signedAt: AT,
  date: "2026-03-02",
  start: "2026-03-02",
  end: "2026-03-02",
  expiresOn: "2099-01-31",
  agreementVersion: 1,
  revision: 1,
  totalHours: 8,
  amountPence: 1,
  currency: "GBP",
  category: "other",
  signatureUrl: `/files/${ID}`,
  photoUrl: `/files/${ID}`,
  document: { id: ID, companyId: ID, type: "rams", title: "", version: 1, fileUrl: `/files/${ID}` },
}

function newAccount() {
  const facts: string[] = []
  const replies = new Map<string, Reply>()
  const marks = new Map<string, string>()
  const visits = new Map<string, number>()

  /** What a new write stores, and its record's state. Undefined marks what it cites in vain. */
  function read(route: string, id: string, body: any): [parts: unknown[], state?: string] {
    const signature = marks.get(body.signatureUrl)
    switch (route) {
      case "/attendance":
        visits.set(body.clientId, body.fix.accuracyM)
        return [["checkIn", body.fix.accuracyM], "on_site"]
      case "/attendance/check-out":
        return [["checkOut", visits.get(id)], "off_site"]
      case "/declarations":
        return [["declaration", visits.get(body.attendanceId), signature]]
      case "/assignments/sign":
        return [["signed", id, signature], "signed"]
      case "/pay-periods/confirm":
        return [["confirmed", id], "confirmed"]
      case "/pay-periods/dispute":
        return [["disputed", id], "disputed"]
      case "/claims":
        return [
          ["claim", body.amountPence, ...body.receiptUrls.map((url) => marks.get(url))],
          "submitted",
        ]
      case "/certifications":
        return [["card", body.number, marks.get(body.photoUrl)]]
      case "/me/deletion":
        return [["deletion"]]
      default:
        throw new Error(`The model has no route ${route}`)
    }
  }

  async function handle(url: string, sent: RequestInit["body"]): Promise<Reply> {
    const body = sent instanceof FormData ? Object.fromEntries(sent) : JSON.parse(sent as string)
    const mark = await body.file?.text()
    const key = `${routeOf(url)} ${body.clientId}`
    const original = replies.get(key)
    if (original) return original

    let answer: object
    if (body.file) {
      const fileUrl = `/files/${idOf(marks.size + 1)}`
      marks.set(fileUrl, mark)
      facts.push(fact("file", mark))
      answer = { url: fileUrl }
    } else {
      const [parts, state] = read(routeOf(url), url.split("/")[4], body)
      if (parts.includes(undefined)) return errorReply(404, "That record doesn't exist.")
      facts.push(fact(...parts))
      answer = { ...ANSWER, state }
    }
    const reply = { status: 200, text: JSON.stringify(answer) }
    replies.set(key, reply)
    return reply
  }

  return { facts, handle }
}

/** Keeps the server's one promise to the queue: a repeat of a clientId gets its original. */
export function modelBackend(): Backend {
  const accounts = new Map<string, ReturnType<typeof newAccount>>()
  let lastId = 900_000
  const newId = async () => idOf(++lastId)
  return {
    origin: "https://model.example.com",
    async addWorker() {
      const [id, account] = [await newId(), newAccount()]
      accounts.set(`Bearer token-${id}`, account)
      return {
        id,
        token: `token-${id}`,
        site: { id: ID, name: "Example Wharf", qrToken: "gate-code", agreementVersion: 1 },
        newAssignment: newId,
        newPeriod: newId,
        facts: async () => account.facts,
      }
    },
    handle: (url, { headers, body }) => accounts.get(headers!["authorization"])!.handle(url, body),
    async fileFor(number) {
      const mark = `picture-${number}`
      return { type: "image/png", bytes: new TextEncoder().encode(mark), mark }
    },
  }
}
