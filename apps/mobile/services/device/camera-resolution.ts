/** On a phone, expo-camera already takes photos at full size. */
export async function raiseCameraResolution(): Promise<void> {}
