import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";

export const MULTIPART = "multipart/form-data; boundary=b";
export const FILE_START =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="plan.pdf"\r\n\r\n%PDF-1.7\n';
export const FILE_END = "\r\n--b--\r\n";

/** A POST whose body the test sends piece by piece. It is chunked unless it announces a length. */
export function startPost(url: string, accessToken: string, headers: object) {
  const sending = request(url, {
    method: "POST",
    agent: false,
    headers: { authorization: `Bearer ${accessToken}`, ...headers },
  });
  sending.flushHeaders();
  const answer = once(sending, "response").then(
    async ([response]) => ({ status: response.statusCode, body: await json(response) }),
    (error) => ({ status: error.code, body: null }),
  );
  return { sending: sending.on("error", () => {}), answer };
}
