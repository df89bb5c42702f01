import { randomUUID } from "node:crypto";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { currentUser } from "@/account";
import { renderScreen } from "@/testing/render-screen";
import { SignInScreen } from "./sign-in-screen";

const user = { id: randomUUID(), role: "owner", displayName: "" };
const mockSend = jest.fn();

jest.mock("@/api/http", () => {
  const http = jest.requireActual("@/api/http");
  const createHttp = (url: string) => {
    const instance = http.createHttp(url);
    instance.defaults.adapter = (config: unknown) => mockSend(config);
    return instance;
  };
  return { ...http, createHttp };
});

test("signs in with the right keypads, and keeps the tokens where a locked phone can read them", async () => {
  mockSend.mockResolvedValue({ status: 200, data: { accessToken: "access", refreshToken: "refresh", user } });
  renderScreen(SignInScreen);
  expect(screen.getByLabelText("E-mail address")).toHaveProp("inputMode", "email");
  fireEvent.changeText(screen.getByLabelText("E-mail address"), " Ann@Example.com");
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));

  const code = await screen.findByLabelText("Code");
  expect(code).toHaveProp("autoComplete", "one-time-code");
  fireEvent.changeText(code, "123 456");
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));

  await waitFor(() => expect(currentUser()).toEqual(user));
  const { baseURL, url, data } = mockSend.mock.lastCall[0];
  expect(baseURL + url).toBe("https://server.test/auth/verify");
  expect(JSON.parse(data)).toEqual({
    email: "ann@example.com",
    code: "123456",
    retryKey: expect.any(String),
    refreshCookie: false,
  });
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("tokens", expect.stringContaining('"refresh"'), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
