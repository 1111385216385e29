/** Makes "/" an address. The layout leaves it out, so a launch opens the first tab directly. */
export default function StartRoute(): null {
  return null;
}
