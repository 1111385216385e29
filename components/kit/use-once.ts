import { useRef } from "react";

/**
 * Guards a save against a double tap. Calls are ignored while `save` runs, and for good once it
 * resolves true, which a form does when it is on its way out.
 */
export function useOnce(save: () => Promise<boolean>): () => Promise<void> {
  const held = useRef(false);
  return async () => {
    if (held.current) return;
    held.current = true;
    held.current = await save();
  };
}
