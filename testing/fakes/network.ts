import { expectNoNetworkCalls, networkCalls } from "../phone-network";

// Any test under a phone preset fails if the app so much as tries to use the network.

function refusal(name: string, target: unknown = ""): Error {
  networkCalls.push(`${name}(${String(target)})`);
  return new Error("Nothing but store billing may use the network.");
}

function replace(name: string, value: unknown): void {
  Object.defineProperty(globalThis, name, { configurable: true, writable: true, value });
}

replace("fetch", (target: unknown) => Promise.reject(refusal("fetch", target)));

for (const name of ["XMLHttpRequest", "WebSocket", "EventSource"]) {
  replace(name, function Refused(target: unknown) {
    throw refusal(name, target);
  });
}

afterEach(expectNoNetworkCalls);
