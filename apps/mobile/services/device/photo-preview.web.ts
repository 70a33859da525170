import type * as Phone from "./photo-preview"

const LEGIBLE = { width: { ideal: 2304 }, height: { ideal: 1728 } }

/** A browser's photo is one frame of its preview, and at the default size a receipt can't be read. */
export const preparePreview: typeof Phone.preparePreview = async () => {
  const video = document.querySelector("video")
  if (!video) return
  // expo-camera says that it is ready before the preview has its stream.
  if (video.readyState < video.HAVE_ENOUGH_DATA)
    await new Promise((resolve) => video.addEventListener("canplaythrough", resolve))
  const tracks = video.srcObject instanceof MediaStream ? video.srcObject.getVideoTracks() : []
  await Promise.allSettled(tracks.map((track) => track.applyConstraints(LEGIBLE)))
}
