import NetInfo from "@react-native-community/netinfo";

// The only import of NetInfo. Unless this runs before any other call, it polls Google on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Never `isInternetReachable`: with polling off, that is always false on an iPhone. */
export async function isConnected(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected === true;
}
