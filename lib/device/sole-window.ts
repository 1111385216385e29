/** A phone runs one copy of the app, so the journal is never claimed by another. */
export function claimJournal(_onLost: () => void): void {}

export function reclaimJournal(): void {}
