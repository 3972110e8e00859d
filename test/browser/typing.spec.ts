import { aLead } from "../support/hotel";
import { expect, test } from "./support/fixtures";

test("a slow phone loses no key of a search while its results are drawn", async ({ app, mei }) => {
  const company_name = "Lantern Events";
  await Promise.all(
    Array.from({ length: 25 }, () => mei.create("/leads", aLead({ company_name }))),
  );
  await app.signIn(mei);
  await app.search.click();
  const devTools = await app.page.context().newCDPSession(app.page);
  await devTools.send("Emulation.setCPUThrottlingRate", { rate: 4 });

  for (const [index, key] of [...company_name].entries())
    await app.page.keyboard.type(key, { delay: (index % 6) * 20 });
  await expect(app.search).toHaveValue(company_name);

  await app.page.keyboard.type(" zzz");
  await app.press("Show all");
  await expect(app.search).toHaveValue("");
});
