import type * as Phone from "./camera-resolution"

const LEGIBLE = { width: { ideal: 2304 }, height: { ideal: 1728 } }

/** A browser's photo is one frame of its preview, and at the default size a receipt can't be read. */
export const raiseCameraResolution: typeof Phone.raiseCameraResolution = async () => {
  const stream = document.querySelector("video")?.srcObject
  if (!(stream instanceof MediaStream)) return
  await Promise.allSettled(stream.getVideoTracks().map((track) => track.applyConstraints(LEGIBLE)))
}
