import { expect, test } from "vitest";
import { parseServerUrl } from "./parse-server-url";

test("case, spaces and a trailing slash do not matter", () => {
  expect(parseServerUrl(" HTTPS://Pets.Example.com:8443/ ", "release")).toBe("https://pets.example.com:8443");
});

test("only a development build accepts http:", () => {
  expect(parseServerUrl("http://192.168.1.20:3000", "development")).toBe("http://192.168.1.20:3000");
  expect(() => parseServerUrl("http://pets.example.com", "release")).toThrow("needs an https: address");
});

test.each([undefined, "", "pets.example.com", "ws://pets.example.com", "https://pets.example.com/app/"])(
  "%j is refused, naming the setting",
  (setting) => {
    expect(() => parseServerUrl(setting, "development")).toThrow("Set EXPO_PUBLIC_SERVER_URL");
  },
);
