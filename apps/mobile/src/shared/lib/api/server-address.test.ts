import { expect, test } from "vitest";

import { readServerAddress } from "./server-address";

test.each([
  [" CRM.example.com ", "https://crm.example.com"],
  ["https://crm.example.com:8443/sign-in", "https://crm.example.com:8443"],
  ["crm.example.com:443/", "https://crm.example.com"],
  ["http://crm.example.com", null],
  ["https://crm.example.com@elsewhere.example", null],
  ["", null],
])("%j is the server %s", (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});
