const ORIGIN = /^(https?):\/\/([^\s/?#@]+)\/*$/i;

/** Returns the server's origin. Health data travels in clear text only from a development build. */
export function parseServerUrl(setting: string | undefined, build: "development" | "release"): string {
  const [, scheme, host] = ORIGIN.exec(setting?.trim() ?? "") ?? [];
  if (!scheme || !host) {
    throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's address with no path, like https://pets.example.com");
  }
  if (build === "release" && scheme.toLowerCase() !== "https") {
    throw new Error("A release build needs an https: address in EXPO_PUBLIC_SERVER_URL");
  }
  return `${scheme}://${host}`.toLowerCase();
}
