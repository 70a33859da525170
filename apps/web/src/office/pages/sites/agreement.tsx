import { LANGUAGE_NAMES, LANGUAGES, newSiteSchema, type SiteChanges } from "@cwc/domain"
import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import * as z from "zod"
import { FormButton } from "../../ui/dialogs"
import { LongField, TickField } from "../../ui/fields"
import { Facts, Prose, Section } from "../../ui/layout"
import { editOf } from "./site-edits"
import type { OfficeSite } from "./site-screen"

const TRANSLATED = LANGUAGES.filter((language) => language !== "en")

/** Nobody should sign a translation of older words without someone having chosen that. */
function agreementSchemaFor(site: OfficeSite): z.ZodType<SiteChanges, FieldValues> {
  return newSiteSchema
    .pick({ masterAgreementText: true, agreementTranslations: true })
    .extend({ translationsHold: z.boolean() })
    .transform(({ translationsHold, ...texts }, context) => {
      if (translationsHold || texts.masterAgreementText === site.masterAgreementText) return texts
      for (const language of TRANSLATED) {
        const text = texts.agreementTranslations?.[language]
        if (!text || text !== site.agreementTranslations[language]) continue
        context.addIssue({
          code: "custom",
          path: ["agreementTranslations", language],
          message: "The English has changed. Change this too, empty it, or tick below.",
        })
      }
      return texts
    })
}

export function Agreement({ site }: { site: OfficeSite }): ReactElement {
  const texts: Record<string, string> = {
    en: site.masterAgreementText,
    ...site.agreementTranslations,
  }
  return (
    <Section
      title="Master safety agreement"
      about={`Version ${site.agreementVersion}. Signed declarations keep the words that were shown.`}
      actions={
        <FormButton
          label="Edit the agreement"
          schema={agreementSchemaFor(site)}
          {...editOf(site, ({ masterAgreementText, agreementTranslations }) => ({
            masterAgreementText,
            agreementTranslations: Object.fromEntries(
              TRANSLATED.map((language) => [language, agreementTranslations[language] ?? ""]),
            ),
            translationsHold: false,
          }))}
          submitLabel="Save"
          done="Saved."
        >
          <LongField name="masterAgreementText" label="English" rows={10} />
          {TRANSLATED.map((language) => (
            <LongField
              key={language}
              name={`agreementTranslations.${language}`}
              label={`${LANGUAGE_NAMES[language]} (optional)`}
            />
          ))}
          {Object.keys(site.agreementTranslations).length > 0 && (
            <TickField
              name="translationsHold"
              label="The translations still say the same as the English"
            />
          )}
        </FormButton>
      }
    >
      <Facts
        facts={Object.fromEntries(
          LANGUAGES.map((language) => [
            LANGUAGE_NAMES[language],
            texts[language] && <Prose lang={language}>{texts[language]}</Prose>,
          ]),
        )}
      />
    </Section>
  )
}
