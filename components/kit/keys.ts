interface KeyEvent {
  key: string;
  preventDefault: () => void;
}

/** Props that run an action for each named key. Browsers send them; phones ignore the prop. */
export function keyHandlers(actions: Partial<Record<string, () => void>>): object {
  return {
    onKeyDown: (event: KeyEvent): void => {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}
