import { APP_NAME, emailSchema, inviteTokenIn } from "@cwc/domain"
import { type ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"
import { BrowserLimits } from "@/components/device/browser-parts"
import { LanguageChoice } from "@/components/language-choice"
import { GateLinkNotice } from "@/components/scan/gate-link-notice"
import { EndedSessionNotices } from "@/components/sync/ended-session-notices"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { LogoMark } from "@/components/ui/logo-mark"
import { Page, PageScroll } from "@/components/ui/page"
import { TextField } from "@/components/ui/text-field"
import { useColour } from "@/hooks/use-colour"
import { t } from "@/lib/words"
import type { EndedSession } from "@/services/session/ended-session"
import { signIn, signInProgress } from "@/services/session/sign-in"

export function SignInScreen({
  endedByServer,
  typed,
  onType,
}: {
  typed: string
  onType: (typed: string) => void

  endedByServer: EndedSession | null
}): ReactElement {
  const { stepsUnderWay, error } = useStore(signInProgress)
  const logoColour = useColour("primary-foreground")

  function submit(): void {
    if (stepsUnderWay > 0) return
    const inviteToken = inviteTokenIn(typed)
    if (inviteToken) return void signIn({ inviteToken })
    const email = emailSchema.safeParse(typed)
    if (email.success) void signIn({ email: email.data })
    else signInProgress.setState({ error: email.error.issues[0]?.message })
  }

  return (
    <Page
      footer={
        <ActionButton
          label={t("Continue")}
          busyLabel={stepsUnderWay > 0 && t("Signing in…")}
          onPress={submit}
        />
      }
    >
      <PageScroll>
        <LanguageChoice />
        {endedByServer && <EndedSessionNotices {...endedByServer} />}
        <View className="grow items-center justify-center gap-3 pt-6">
          {!endedByServer && (
            <View className="mb-2 size-20 items-center justify-center rounded-sheet bg-primary">
              <LogoMark size={52} color={logoColour} />
            </View>
          )}
          <AppText role="heading" aria-level={1} look="title" className="max-w-full text-center">
            {APP_NAME}
          </AppText>
          {!endedByServer && (
            <AppText tone="muted" className="text-center">
              {t("Check in at the gate, even with no signal.")}
            </AppText>
          )}
        </View>
        <GateLinkNotice />
        <TextField
          label={t("E-mail or invite link")}
          hint={t("Use the address your employer invited. We'll send a code to it.")}
          error={error}
          value={typed}
          onChangeText={onType}
          onSubmitEditing={submit}
          placeholder={t("you@firm.co.uk")}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
        />
        <BrowserLimits />
      </PageScroll>
    </Page>
  )
}
