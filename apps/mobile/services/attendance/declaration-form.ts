import { changedItems, type Site, type SiteTerms } from "@cwc/domain"

export interface Answers {
  ppe: boolean
  ramsAck: boolean
  fitForWork: boolean | null
  masterAgreementAccepted: boolean
}

export interface DeclarationForm {
  /** As it is shown. */
  site: Site
  answers: Answers
  signaturePng: Uint8Array | null
  /** The site as it was before each change that had to be agreed to again, oldest first. */
  earlier: Site[]
}

export function blankForm(site: Site): DeclarationForm {
  const answers = { ppe: false, ramsAck: false, fitForWork: null, masterAgreementAccepted: false }
  return { site, answers, signaturePng: null, earlier: [] }
}

export function termsOf({ agreementVersion, rams, requiredPpe }: Site): SiteTerms {
  const versions = rams.map(({ id, version }) => ({ documentId: id, version }))
  return { agreementVersion, rams: versions, requiredPpe }
}

/** Takes back each answer that was given to other terms, and the signature with them. */
export function withSite(form: DeclarationForm, site: Site): DeclarationForm {
  const changed = changedItems(termsOf(form.site), termsOf(site))
  if (changed.length === 0) return { ...form, site }
  const answers = { ...form.answers }
  for (const item of changed) answers[item] = false
  return { site, answers, signaturePng: null, earlier: [...form.earlier, form.site] }
}
