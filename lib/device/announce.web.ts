/** React Native Web's own announcement does nothing, so this fills the live region in index.html. */
export function announce(message: string): void {
  document.getElementById("announcements")?.replaceChildren(message);
}
