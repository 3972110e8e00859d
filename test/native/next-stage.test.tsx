import { installApp, signIn, tap, wait } from "./support/app";

test("a deal moves to its next stage from its card", async () => {
  const { mei } = await installApp();
  await mei.create("/deals", { name: "Summit" });
  await signIn(mei, "More");
  await tap(/^Deals/);
  await tap("Move to Proposal: Summit");
  await wait(1000);

  expect(await mei.list("/deals")).toMatchObject([{ stage: "proposal", probability: 50 }]);
});
