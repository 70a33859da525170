/** The parts of a worker's data that the access log tells apart. */
export const ACCESS_SUBJECTS = [
  "profile",
  "attendance",
  "declarations",
  "documents",
  "certifications",
  "hours",
  "claims",
  "roll_call",
  "phones",
  "export",
] as const
export type AccessSubject = (typeof ACCESS_SUBJECTS)[number]

export type AccessAction = `${AccessSubject}.${"read" | "change"}`
