/** Resolves once the camera can decode QR codes. A phone's decoder is built in. */
export async function loadQrDecoder(): Promise<void> {}
