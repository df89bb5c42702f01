import * as Picker from "expo-image-picker";
import { pickPhoto } from ".";

const mockDeleted: string[] = [];
jest.mock("expo-file-system", () => ({
  File: class {
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    // A file's name is its quality, and its size follows from that.
    base64 = async () => "AAAA".repeat(Number(this.uri) * 100);
    delete = () => mockDeleted.push(this.uri);
  },
}));
jest.mock("expo-image-manipulator", () => {
  const context = (size: object) => ({
    resize: context,
    release() {},
    renderAsync: async () => ({ ...size, release() {}, saveAsync: async ({ compress }) => ({ uri: `${compress}` }) }),
  });
  return {
    SaveFormat: { JPEG: "jpeg" },
    ImageManipulator: { manipulate: () => context({ width: 3024, height: 4032 }) },
  };
});
jest.mock("expo-image-picker", () => ({
  // The picker reports the sensor's size, before the picture is turned upright.
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: "original", width: 4032, height: 3024 }] })),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

const LIMITS = { longestSidePx: 1600, targetBytes: 130 };

test("a photo is scaled upright, compressed until it fits, and leaves no file behind", async () => {
  expect(await pickPhoto("library", LIMITS)).toEqual({ width: 1200, height: 1600, base64: "AAAA".repeat(40) });
  expect(mockDeleted).toEqual(["0.75", "0.55", "0.4", "original"]);
});

test("backing out gives no photo, and a refused camera is explained", async () => {
  jest.mocked(Picker.launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickPhoto("library", LIMITS)).toBeNull();
  await expect(pickPhoto("camera", LIMITS)).rejects.toThrow("Camera access is off");
});
