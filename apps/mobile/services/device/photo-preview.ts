/** On a phone, expo-camera can take a full-size photo as soon as it says that it is ready. */
export async function preparePreview(): Promise<void> {}
