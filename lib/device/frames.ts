/** The frame after the next begins only once the next has been drawn. */
export function nextFrameDrawn(): Promise<unknown> {
  return new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
}
