import { expect, test } from "vitest";
import { editRemoteDescription } from "./remote-description";

const sdp = (...audio: string[]) =>
  [
    "v=0",
    "o=- 9007199254740993123 2 IN IP4 127.0.0.1",
    "s=-",
    "t=0 0",
    ...audio,
    "m=video 9 UDP/TLS/RTP/SAVPF 96",
    "a=rtpmap:96 VP8/90000",
    "a=x-unknown:kept",
    "",
  ].join("\r\n");
const OPUS = ["a=rtpmap:111 opus/48000/2", "a=fmtp:111 minptime=10;useinbandfec=1"];

test("RED goes first, with the wanted packets at a lower rate, the picture gets a bitrate, and the rest is kept", () => {
  const before = sdp("m=audio 9 UDP/TLS/RTP/SAVPF 111 63 0", ...OPUS, "a=rtpmap:63 red/48000/2", "a=fmtp:63 111/111");
  const [old, edited] = [before, editRemoteDescription(before, "long")].map((text) => text.split("\r\n"));
  expect(edited.filter((line) => !old.includes(line))).toEqual([
    "m=audio 9 UDP/TLS/RTP/SAVPF 63 111 0",
    "a=fmtp:111 minptime=10;useinbandfec=1;maxaveragebitrate=20000",
    "a=ptime:60",
    "b=AS:1700",
  ]);
  expect(edited).toHaveLength(old.length + 2);
});

test("a description without RED is not touched", () => {
  const plain = sdp("m=audio 9 UDP/TLS/RTP/SAVPF 111", ...OPUS, "a=msid:- {firefox-track}");
  expect(editRemoteDescription(plain, "long")).toBe(plain);
});
