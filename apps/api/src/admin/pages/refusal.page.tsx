import type { Refusal } from "@placecard/domain";
import type { FC } from "hono/jsx";
import { useRequestContext } from "hono/jsx-renderer";

import type { ConsoleEnv } from "../frame/context";
import { Notice, Page, PublicPage } from "../ui";

export const RefusalPage: FC<{ refusal: Refusal }> = ({ refusal }) => {
  const Frame = "sections" in useRequestContext<ConsoleEnv>().var ? Page : PublicPage;
  const missing = refusal.code === "not_found";
  return (
    <Frame title={missing ? "Not found" : "That did not work"}>
      <Notice tone="bad">
        {refusal.message}. {missing ? "Check the address, or go back." : "Go back to try again."}
      </Notice>
    </Frame>
  );
};
