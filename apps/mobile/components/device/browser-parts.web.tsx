import { GET_APP_PATH } from "@cwc/domain"
import { useEffect } from "react"
import { useStore } from "zustand"
import { LanguageChoice } from "@/components/language-choice"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { FullState } from "@/components/ui/full-state"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { Row, RowGroup } from "@/components/ui/row"
import { t } from "@/lib/words"
import { installing, stayInBrowser } from "@/services/device/installing.web"
import { applyUpdate, keepAppSaved, savedApp } from "@/services/device/saved-app.web"
import { serverOffers } from "@/services/device/web-features.web"
import type * as Phone from "./browser-parts"

export const AppSaver: typeof Phone.AppSaver = () => {
  useEffect(() => keepAppSaved(), [])
  return null
}

export const InstallFirst: typeof Phone.InstallFirst = ({ children }) => {
  if (!useStore(installing).shouldInstallFirst) return children
  return (
    <Page
      footer={
        <ActionButton
          label={t("Sign in here instead")}
          weight="secondary"
          onPress={stayInBrowser}
        />
      }
    >
      <PageScroll>
        <LanguageChoice />
        <FullState
          glyph="smartphone"
          tone="info"
          title={t("Add this app to your Home Screen first")}
          sentence={t(
            "In the browser, an iPhone deletes your sign-in and unsent work after a week away.",
          )}
        />
        <RowGroup>
          <Row
            glyph="share"
            title={t("1. Tap Share")}
            detail={t("It may be in the browser's ••• menu.")}
          />
          <Row glyph="plus-square" title={t("2. Choose Add to Home Screen")} />
          <Row
            glyph="log-in"
            title={t("3. Open the app from there")}
            detail={t("Sign in, then scan the poster with the app.")}
          />
        </RowGroup>
        <AppText look="secondary" tone="muted" className="text-center">
          {t("If you have no invitation, ask your employer to invite you.")}
        </AppText>
        <BrowserLimits />
      </PageScroll>
    </Page>
  )
}

export const BrowserLimits: typeof Phone.BrowserLimits = () => (
  <>
    <AppText look="secondary" tone="muted" className="text-center">
      {t(
        "This web app can't sign you out when you leave the site, and sends only while it is open.",
      )}
    </AppText>
    {serverOffers("store-links") && (
      <ActionButton
        label={t("Get the phone app")}
        weight="quiet"
        onPress={() => window.open(GET_APP_PATH)}
      />
    )}
  </>
)

export const BrowserNotices: typeof Phone.BrowserNotices = ({ hasUnsent }) => {
  const { isSaved, update } = useStore(savedApp)
  const { install } = useStore(installing)
  return (
    <>
      {hasUnsent && (
        <Notice tone="info" title={t("Keep this app open until everything has been sent")} />
      )}
      {!isSaved && (
        <Notice
          tone="neutral"
          glyph="download"
          title={t("Not saved on this phone yet")}
          detail={t("Until it is, this app needs signal to open.")}
        />
      )}
      {update && (
        <Notice tone="info" glyph="refresh-cw" title={t("A new version is ready")}>
          <ActionButton
            label={t("Update now")}
            weight="secondary"
            onPress={() => applyUpdate(update)}
          />
        </Notice>
      )}
      {install && (
        <RowGroup>
          <Row glyph="plus-square" title={t("Add to home screen")} onPress={install} />
        </RowGroup>
      )}
      <BrowserLimits />
    </>
  )
}
