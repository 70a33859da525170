import {
  DECLARATION_ITEMS,
  type DeclaredTerms,
  type Language,
  LANGUAGE_NAMES,
  PPE_NAMES,
} from "@cwc/domain"
import { html, type Markup } from "../../http/html"

/** The words shown and, where they weren't in English, the English beside them. */
function besideEnglish(language: Language, shown: Markup, english: Markup): Markup {
  if (language === "en") return shown
  return html`<div class="pair">
    <div>
      <p class="small">${LANGUAGE_NAMES[language]}, as shown</p>
      <div lang="${language}">${shown}</div>
    </div>
    <div>
      <p class="small">English</p>
      ${english}
    </div>
  </div>`
}

const listOf = (statements: DeclaredTerms["statements"]): Markup =>
  html`<ol>
    ${DECLARATION_ITEMS.map((item) => html`<li>${statements[item]}</li>`)}
  </ol>`

const agreement = (text: string): Markup => html`<p class="agreement">${text}</p>`

export function termsSection(number: number, terms: DeclaredTerms): Markup {
  const { language, agreementShown } = terms
  const ppe = terms.requiredPpe.map((item) => PPE_NAMES[item]).join(", ")
  const ppeListed = html`<p>${ppe || "No list was shown."}</p>`
  const ppeShown = terms.ppeNames?.join(", ")
  const rams = terms.rams.map(({ title, version }) => `${title} (version ${version})`).join("; ")
  return html`<section>
    <h2>Declaration ${number}</h2>
    <p class="small">Shown in ${LANGUAGE_NAMES[language]}, for ${terms.siteName}.</p>
    <h3>Confirmed</h3>
    ${besideEnglish(language, listOf(terms.statementsShown), listOf(terms.statements))}
    <h3>PPE listed</h3>
    ${ppeShown ? besideEnglish(language, html`<p>${ppeShown}</p>`, ppeListed) : ppeListed}
    <h3>RAMS</h3>
    <p>${rams || "None was shown."}</p>
    <h3>Master safety agreement, version ${terms.agreementVersion}</h3>
    ${besideEnglish(agreementShown.language, agreement(agreementShown.text), agreement(terms.masterAgreementText))}
  </section>`
}
