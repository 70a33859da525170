import { GET_APP_PATH } from "@cwc/domain"
import { useEffect } from "react"
import { useStore } from "zustand"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { FullState } from "@/components/ui/full-state"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { Row, RowGroup } from "@/components/ui/row"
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
        <ActionButton label="Sign in here instead" weight="secondary" onPress={stayInBrowser} />
      }
    >
      <PageScroll>
        <FullState
          glyph="smartphone"
          tone="info"
          title="Add this app to your Home Screen first"
          sentence="In the browser, an iPhone deletes your sign-in and unsent work after a week away."
        />
        <RowGroup>
          <Row glyph="share" title="1. Tap Share" detail="It may be in the browser's ••• menu." />
          <Row glyph="plus-square" title="2. Choose Add to Home Screen" />
          <Row
            glyph="log-in"
            title="3. Open the app from there"
            detail="Sign in, then scan the poster with the app."
          />
        </RowGroup>
        <AppText look="secondary" tone="muted" className="text-center">
          If you have no invitation, ask your employer to invite you.
        </AppText>
        <BrowserLimits />
      </PageScroll>
    </Page>
  )
}

export const BrowserLimits: typeof Phone.BrowserLimits = () => (
  <>
    <AppText look="secondary" tone="muted" className="text-center">
      This web app can't sign you out when you leave the site, and sends only while it is open.
    </AppText>
    {serverOffers("store-links") && (
      <ActionButton
        label="Get the phone app"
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
        <Notice tone="info" title="Keep this app open until everything has been sent" />
      )}
      {!isSaved && (
        <Notice
          tone="neutral"
          glyph="download"
          title="Not saved on this phone yet"
          detail="Until it is, this app needs signal to open."
        />
      )}
      {update && (
        <Notice tone="info" glyph="refresh-cw" title="A new version is ready">
          <ActionButton label="Update now" weight="secondary" onPress={() => applyUpdate(update)} />
        </Notice>
      )}
      {install && (
        <RowGroup>
          <Row glyph="plus-square" title="Add to home screen" onPress={install} />
        </RowGroup>
      )}
      <BrowserLimits />
    </>
  )
}
