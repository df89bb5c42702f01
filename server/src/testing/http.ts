// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on whatever the server sent
export type Json = any;

export interface Reply {
  status: number;
  body: Json;
  headers: Headers;
}

export type Call = (method: string, path: string, body?: unknown, headers?: Record<string, string>) => Promise<Reply>;

/** JSON requests over real HTTP, which resolve whatever the status. */
export function caller(url: string, accessToken?: string): Call {
  return async (method, path, body, headers) => {
    const response = await fetch(url + path, {
      method,
      redirect: "manual",
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        "content-type": "application/json",
        // A kept connection would be dead after the server restarts.
        connection: "close",
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text !== "" && response.headers.get("content-type")?.includes("json");
    return { status: response.status, body: isJson ? JSON.parse(text) : text, headers: response.headers };
  };
}
