import NetInfo from "@react-native-community/netinfo";

// The probe would contact Google on iOS. Whether our server answers is for each request to find out.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the device's network: a name that differs between networks, or null with none. */
export function watchNetwork(report: (network: string | null) => void): void {
  NetInfo.addEventListener(({ isConnected, type, details }) => {
    const address = details && "ipAddress" in details ? details.ipAddress : "";
    report(isConnected === false ? null : `${type} ${String(address)}`);
  });
}
