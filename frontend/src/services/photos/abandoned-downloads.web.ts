function stopLoading(removed: Node): void {
  if (removed.isConnected || !(removed instanceof Element)) return;
  for (const image of [removed, ...removed.querySelectorAll('img')]) {
    // Removing the attribute would stop it too, but Chromium then never frees the element.
    if (image instanceof HTMLImageElement && !image.complete) image.src = '';
  }
}

/**
 * A browser goes on downloading an image that has left the page. After a flick through the feed,
 * the photo on screen and the next page would wait behind every photo that flew past.
 */
export function cancelAbandonedDownloads(): void {
  new MutationObserver((changes) => {
    for (const { removedNodes } of changes) removedNodes.forEach(stopLoading);
  }).observe(document.body, { childList: true, subtree: true });
}
