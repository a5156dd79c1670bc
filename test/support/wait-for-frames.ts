/** Waits until the page has painted what the last event caused. */
export function waitForFrames(page) {
  return page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}
