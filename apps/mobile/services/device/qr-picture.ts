/**
 * For the demo on a laptop: gives the text of the QR code in a chosen picture, null if it holds
 * none, or undefined if cancelled. A worker must scan the poster itself.
 */
export const readQrFromPicture: (() => Promise<string | null | undefined>) | null = null
