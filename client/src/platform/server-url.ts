import { parseServerUrl } from "./parse-server-url";

export const serverUrl: string = parseServerUrl(
  process.env.EXPO_PUBLIC_SERVER_URL,
  __DEV__ ? "development" : "release",
);
