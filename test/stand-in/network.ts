import { API_HEADER } from "@placecard/domain";
import axios, { AxiosError, AxiosHeaders, type InternalAxiosRequestConfig } from "axios";

import type { Connect } from "@/shared/lib/api/api-client";
import { createAxiosClient } from "@/shared/lib/api/axios-client";

import type { Answer, Request, Send } from "../support/exchange";

export type Fault = "offline" | "timeout" | "lost-answer" | "portal" | 401 | 409 | 503;

const refusals = { 401: "unauthenticated", 409: "conflict", 503: "unavailable" };

/** Stands between the app's real API client and a backend, and fails on demand. */
export class Network {
  /** Every request that the app made, whether or not it arrived. */
  readonly requests: Request[] = [];
  /** Decides each request's fate. It may also wait, to hold the request up. */
  fault: (request: Request) => Fault | undefined | Promise<Fault | undefined> = () => undefined;
  private readonly send: Send;

  constructor(send: Send) {
    this.send = send;
  }

  /** From now on every request meets this fault, or none. */
  always(fault: Fault | undefined) {
    this.fault = () => fault;
  }

  /** The next writes to a record meet these faults, one each. */
  failWrites(...faults: Fault[]) {
    this.fault = ({ method, url }) =>
      method === "GET" || url.startsWith("/auth") ? undefined : faults.shift();
  }

  connect: Connect = (options) =>
    createAxiosClient(options, { adapter: (config) => this.carry(config) });

  private async refuse(status: keyof typeof refusals, request: Request): Promise<Answer> {
    const current =
      status === 409
        ? (await this.send({ ...request, method: "GET", body: undefined })).body
        : undefined;
    return {
      status,
      headers: {},
      body: { error: { code: refusals[status], message: "A fault" }, current },
    };
  }

  private async carry(config: InternalAxiosRequestConfig) {
    const headers = Object.entries(config.headers.toJSON(true)).map(([name, value]) => [
      name.toLowerCase(),
      value,
    ]);
    const request: Request = {
      method: config.method.toUpperCase(),
      url: axios.getUri({ url: config.url, params: config.params }),
      headers: Object.fromEntries(headers.filter(([name]) => name !== "content-type")),
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);

    const fault = await this.fault(request);
    if (fault === "offline") throw new AxiosError("Network Error", "ERR_NETWORK", config);
    if (fault === "timeout") throw new AxiosError("timeout exceeded", "ETIMEDOUT", config);
    if (fault === "portal")
      return { status: 200, statusText: "", config, headers: {}, data: "<h1>Guest Wi-Fi</h1>" };

    const answer = await (typeof fault === "number"
      ? this.refuse(fault, request)
      : this.send(request));
    if (fault === "lost-answer") throw new AxiosError("Network Error", "ERR_NETWORK", config);
    return {
      status: answer.status,
      statusText: "",
      config,
      headers: new AxiosHeaders({ ...answer.headers, [API_HEADER]: "1" }),
      data: answer.body,
    };
  }
}
