/** A browser's only haptic is a coarse buzz, which is worse than none. */
export function haptic(_kind: "tick" | "success"): void {}
