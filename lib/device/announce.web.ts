const TIME_TO_SPEAK_MS = 7000;

/** React Native Web's own announcement does nothing, so this fills the live region in index.html. */
export function announce(message: string): void {
  const line = document.createTextNode(message);
  document.getElementById("announcements")?.replaceChildren(line);
  // Or a screen reader would find it at the foot of every later screen.
  setTimeout(() => line.remove(), TIME_TO_SPEAK_MS);
}
