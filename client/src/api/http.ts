import axios, { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from "axios";
import { errorOf, TimedOut } from "./errors";

const DEADLINE_MS = 15_000;

/** An axios instance that fails with `Refusal` or `Unreachable`, and knows nothing of sign-in. */
export function createHttp(serverUrl: string): AxiosInstance {
  const http = axios.create({ baseURL: serverUrl, proxy: false });
  http.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? errorOf(error.response) : error;
  });
  return http;
}

/** axios's own timeout is an idle limit on iOS, and would start again for a refresh and a retry. */
export function withinDeadline<Result>(
  work: (signal: AbortSignal) => Promise<Result>,
  { timeout, signal }: Pick<AxiosRequestConfig, "timeout" | "signal"> = {},
): Promise<Result> {
  const controller = new AbortController();
  signal?.addEventListener?.("abort", () => controller.abort());
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new TimedOut());
      controller.abort();
    }, timeout || DEADLINE_MS);
    work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
