export function watchPresence(listener: (inForeground: boolean) => void): () => void {
  const onVisibility = (): void => listener(document.visibilityState === "visible");
  const onHide = (): void => listener(false);
  document.addEventListener("visibilitychange", onVisibility);
  window.addEventListener("pagehide", onHide);
  return () => {
    document.removeEventListener("visibilitychange", onVisibility);
    window.removeEventListener("pagehide", onHide);
  };
}

export function watchBackground(listener: () => void): () => void {
  return watchPresence((inForeground) => {
    if (!inForeground) listener();
  });
}

export function watchAppPlace(listener: (place: "active" | "background") => void): () => void {
  return watchPresence((inForeground) => listener(inForeground ? "active" : "background"));
}
