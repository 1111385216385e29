let isConnected = true;

export function setConnected(now: boolean): void {
  isConnected = now;
}

beforeEach(() => setConnected(true));

/** What Jest gives the billing adapters in place of NetInfo. */
export default { configure: () => undefined, fetch: async () => ({ isConnected }) };
