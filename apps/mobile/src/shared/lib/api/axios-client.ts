import {
  API_HEADER,
  IDEMPOTENCY_HEADER,
  Refusal,
  type RefusalBody,
  type Touch,
  TOUCHED_HEADER,
} from "@placecard/domain";
import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  type CreateAxiosDefaults,
  isAxiosError,
  isCancel,
} from "axios";

import {
  type ApiAnswer,
  type ApiClient,
  type ApiRequest,
  type ClientOptions,
  type TokenSource,
  Unreachable,
} from "./api-client";
import { type StallWatch, watchForStall } from "./stall-watch";

const TIMEOUT_MS = 20_000;

const isOurs = (response: AxiosResponse): boolean => API_HEADER in response.headers;
const refusesToken = (response: AxiosResponse): boolean =>
  response.status === 401 && isOurs(response);

function carryTokens(http: AxiosInstance, tokens: TokenSource): void {
  http.interceptors.request.use(async (request) => {
    request.headers.setAuthorization(`Bearer ${await tokens.current()}`);
    return request;
  });
  http.interceptors.response.use(async (response) => {
    if (!refusesToken(response)) return response;
    const { config } = response;
    const refused = String(config.headers.getAuthorization()).replace("Bearer ", "");
    config.headers.setAuthorization(`Bearer ${await tokens.replace(refused)}`);
    // Plain axios has no interceptors, so there is no second refresh.
    const second = await axios.request(config);
    if (refusesToken(second)) tokens.giveUp();
    return second;
  });
}

function readAnswer<T>(response: AxiosResponse): ApiAnswer<T> {
  const { status, headers } = response;
  const data: unknown = response.data;
  // A body cut short on the way does not parse, and axios then gives it as text.
  const whole = status === 204 || (typeof data === "object" && data !== null);
  if (!isOurs(response) || !whole) throw new Unreachable();
  if (status < 300)
    return {
      data: data as T,
      touched: JSON.parse(String(headers[TOUCHED_HEADER] ?? "[]")) as Touch[],
    };

  const asked = response.config.responseType;
  const { error, current } = (
    asked === "arraybuffer" ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data
  ) as RefusalBody;
  const retryAfterSeconds = Number(headers["retry-after"]) || undefined;
  throw new Refusal(error.code, error.message, {
    fields: error.fields,
    held_by: error.held_by,
    current,
    retryAfterSeconds,
  });
}

function configOf(
  { method, path, query, body, idempotencyKey, signal, binary, onProgress }: ApiRequest,
  transfer: StallWatch | null,
): AxiosRequestConfig {
  const config = {
    method,
    url: path,
    params: query,
    data: body,
    headers: { [IDEMPOTENCY_HEADER]: idempotencyKey },
    signal,
  };
  if (!transfer) return config;
  return {
    ...config,
    timeout: 0,
    signal: transfer.signal,
    responseType: binary && "arraybuffer",
    onDownloadProgress: transfer.moved,
    onUploadProgress({ progress = 0 }) {
      transfer.moved();
      onProgress?.(progress);
    },
  };
}

export function createAxiosClient(
  { address, tokens, onReach }: ClientOptions,
  defaults: CreateAxiosDefaults = {},
): ApiClient {
  const http = axios.create({
    baseURL: `${address}/api`,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: () => true,
    // Keeps the session cookie out of a phone's cookie jar. A browser sends it to its own origin anyway.
    withCredentials: false,
    ...defaults,
  });
  if (tokens) carryTokens(http, tokens);

  return {
    async send<T>(request: ApiRequest) {
      const transfer =
        (request.binary ?? request.onProgress) ? watchForStall(TIMEOUT_MS, request.signal) : null;
      try {
        const answer = readAnswer<T>(await http.request(configOf(request, transfer)));
        onReach?.(true);
        return answer;
      } catch (thrown) {
        if (isCancel(thrown) && !transfer?.stalled()) throw thrown;
        const error = isAxiosError(thrown)
          ? new Unreachable(thrown.code === "ETIMEDOUT" || isCancel(thrown))
          : thrown;
        onReach?.(!(error instanceof Unreachable));
        throw error;
      } finally {
        transfer?.stop();
      }
    },
  };
}

/** The client that ships. */
export function connectOverHttps(options: ClientOptions): ApiClient {
  if (options.address.startsWith("https://")) return createAxiosClient(options);
  return { send: () => Promise.reject(new Unreachable()) };
}
