import { readTypedExpiry } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { SourceSheet } from "@/components/attachments/source-sheet"
import { Thumbnail } from "@/components/attachments/thumbnail"
import { ActionButton } from "@/components/ui/action-button"
import { ChoiceChips } from "@/components/ui/choice-chips"
import { DateField } from "@/components/ui/date-field"
import { Labelled, TextField } from "@/components/ui/text-field"
import { useAccount } from "@/hooks/use-account"
import type { CardFormState } from "@/hooks/use-card-form"
import { useMe } from "@/hooks/use-me"
import { t } from "@/lib/words"
import type { CardForm } from "@/services/profile/card-form"
import type { CardErrors } from "@/services/profile/new-card"

interface CardFieldsProps extends CardFormState {
  form: CardForm
  errors: CardErrors
}

export function CardFields(props: CardFieldsProps): ReactElement {
  const { form, errors, recoveryError, change, beginPick, takePicked } = props
  const { cache } = useAccount()
  const required = useMe()?.requiredCertTypes ?? []
  const [isChoosing, setIsChoosing] = useState(false)
  const sentPhoto = form.photoUrl ? ({ url: form.photoUrl, type: "image/jpeg" } as const) : null
  const photo = form.photo
    ? { fileName: cache.pathTo(form.photo.file), type: form.photo.type }
    : sentPhoto

  return (
    <>
      <View className="gap-2">
        <TextField
          label={t("Type")}
          placeholder={t("Such as CSCS")}
          autoCorrect={false}
          value={form.type}
          error={errors.type}
          hint={required.length > 0 ? t("Your employer requires:") : null}
          onChangeText={(type) => change({ type })}
        />
        {required.length > 0 && (
          <ChoiceChips
            label={t("Types that your employer requires")}
            choices={required.map((type) => ({ value: type, label: type }))}
            chosen={form.type}
            onChoose={(type) => change({ type })}
          />
        )}
      </View>
      <TextField
        label={t("Card number")}
        autoCapitalize="characters"
        autoCorrect={false}
        value={form.number}
        error={errors.number}
        onChangeText={(number) => change({ number })}
      />
      <DateField
        label={t("Expiry date")}
        calendarLabel={t("Choose expiry date from a calendar")}
        read={readTypedExpiry}
        value={form.expiry}
        error={errors.expiry}
        onChangeText={(expiry) => change({ expiry })}
      />
      <Labelled label={t("Photo")} error={photo ? null : (recoveryError ?? errors.photo)}>
        {photo ? (
          <Thumbnail
            label={t("Card photo")}
            file={photo}
            onRemove={() => change({ photo: null, photoUrl: undefined })}
          />
        ) : (
          <ActionButton
            label={t("Add photo")}
            glyph="camera"
            weight="secondary"
            onPress={() => setIsChoosing(true)}
          />
        )}
      </Labelled>
      {isChoosing && (
        <SourceSheet
          title={t("Photo of the card")}
          limit={1}
          beforePick={beginPick}
          onPicked={takePicked}
          onClose={() => {
            setIsChoosing(false)
            change({ picking: false })
          }}
        />
      )}
    </>
  )
}
