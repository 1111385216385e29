let channel: BroadcastChannel | undefined;

/** The newest tab takes the journal, since two would write over each other's changes. */
export function claimJournal(onLost: () => void): void {
  channel ??= new BroadcastChannel("wheel-life");
  channel.onmessage = onLost;
  channel.postMessage("claimed");
}

/** Starts afresh, because the other tab may have changed anything. */
export function reclaimJournal(): void {
  window.location.reload();
}
