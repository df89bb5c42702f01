import { type Message, messageSchema, SECOND_MS } from "@senior-pet-care/core";
import type { AxiosInstance } from "axios";
import { fromByteArray, toByteArray } from "base64-js";
import type { Unsent } from "./thread";

/** A photo shares a weak link with the call, so it gets longer than other requests. */
const PHOTO_DEADLINE_MS = 30 * SECOND_MS;

export type PhotoKey = Pick<Message, "consultationId" | "id">;

export interface MessagesApi {
  /** Oldest first. */
  list(consultationId: string, after: number): Promise<Message[]>;
  /** Safe to repeat. Progress is from 0 to 1. */
  send(unsent: Unsent, signal: AbortSignal, onProgress: (share: number) => void): Promise<Message>;
  /** Gives a JPEG in base64. */
  readPhoto(key: PhotoKey): Promise<string>;
  deletePhoto(key: PhotoKey): Promise<void>;
}

const messagesPath = (consultationId: string): string => `/consultations/${consultationId}/messages`;
const photoPath = ({ consultationId, id }: PhotoKey): string => `/consultations/${consultationId}/photos/${id}`;

export function createMessagesApi(http: AxiosInstance): MessagesApi {
  return {
    list: async (id, after) =>
      messageSchema.array().parse((await http.get(messagesPath(id), { params: { after } })).data),
    async send(unsent, signal, onProgress) {
      const { id, consultationId, text, photo } = unsent;
      const reply = photo
        ? http.put(photoPath(unsent), toByteArray(photo.base64), {
            signal,
            timeout: PHOTO_DEADLINE_MS,
            onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
          })
        : http.post(messagesPath(consultationId), { id, text }, { signal });
      return messageSchema.parse((await reply).data);
    },
    async readPhoto(key) {
      const options = { responseType: "arraybuffer", timeout: PHOTO_DEADLINE_MS } as const;
      return fromByteArray(new Uint8Array((await http.get<ArrayBuffer>(photoPath(key), options)).data));
    },
    deletePhoto: async (key) => void (await http.delete(photoPath(key))),
  };
}
