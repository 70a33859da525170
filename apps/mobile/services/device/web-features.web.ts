import { WEB_APP_FEATURES_TAG, type WebAppFeature } from "@cwc/domain"

export function serverOffers(feature: WebAppFeature): boolean {
  return (
    document.querySelector(`meta[name="${WEB_APP_FEATURES_TAG}"][content~="${feature}"]`) !== null
  )
}
