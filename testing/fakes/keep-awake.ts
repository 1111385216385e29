jest.mock("expo-keep-awake", () => {
  const heldTags = new Set<string>();
  return {
    heldTags,
    activateKeepAwakeAsync: async (tag: string) => void heldTags.add(tag),
    deactivateKeepAwake: async (tag: string) => void heldTags.delete(tag),
  };
});
