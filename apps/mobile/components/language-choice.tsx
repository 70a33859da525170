import { LANGUAGE_FILES, LANGUAGES } from "@cwc/domain"
import type { ReactElement } from "react"
import { ChoiceChips } from "@/components/ui/choice-chips"
import { appLanguage, t } from "@/lib/words"
import { chooseLanguage } from "@/services/language"

const CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_FILES[value].name }))

/** Every language is in view under its own name, for a worker who can't read the current one. */
export function LanguageChoice(): ReactElement {
  return (
    <ChoiceChips
      label={t("Language")}
      choices={CHOICES}
      chosen={appLanguage()}
      onChoose={chooseLanguage}
    />
  )
}
