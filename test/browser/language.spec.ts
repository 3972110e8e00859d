import { PASSWORD } from "../support/hotel";
import { expect, test } from "./support/fixtures";

test.use({ locale: "es-ES" });

test("a Spanish device gets Spanish, errors and feed included, until English is chosen", async ({
  app,
  mei,
  hotel,
  page,
}) => {
  const nadia = await hotel.hire("Nadia Haddad", "manager");
  await nadia.create("/tasks", { title: "Plano", due_date: "2099-03-10", assignee_ids: [mei.id] });
  await page.goto("/");
  await app.fill({ Correo: mei.email, Contraseña: "equivocada" });
  await app.press("Iniciar sesión");
  await expect(page.getByRole("alert")).toHaveText("Credenciales no válidas");
  await app.fill({ Contraseña: PASSWORD });

  await app.press("Iniciar sesión", "Avisos, 1 sin leer", /Nadia te asignó esta tarea/);
  await expect(app.text("mar 10 mar 2099")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "es");

  await app.press("Volver", "Volver", "Ajustes");
  await app.chip("English").click();
  await app.press("Go back");
  await expect(app.tab("Dashboard")).toBeVisible();
  await page.reload();
  await expect(app.heading("Dashboard")).toBeVisible();
});

test.describe("an American browser", () => {
  test.use({ locale: "en-US" });

  test("gets a 12-hour clock, and weeks from Sunday", async ({ app, mei, page }) => {
    await app.signIn(mei);
    await page.goto("/follow-ups/new");
    await expect(app.text(/\d:\d\d [AP]M/).first()).toBeVisible();
    await page.goto("/tasks/new");
    await app.press(/^Due date/);
    await expect(page.getByRole("dialog")).toContainText("SunMonTue");
  });
});
