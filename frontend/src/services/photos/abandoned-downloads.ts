/** On a phone, expo-image cancels the download of a photo that has left the screen by itself. */
export function cancelAbandonedDownloads(): void {}
