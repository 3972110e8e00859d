import { loadEnvironment } from "@placecard/api";
import { SetupError } from "@placecard/database";
import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

export function chromiumOptions() {
  const executablePath =
    loadEnvironment().CHROMIUM ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new SetupError(
      "Chromium is not on PATH: install it, or set CHROMIUM in .env to its path.",
    );
  return { executablePath, args: ["--ignore-certificate-errors", "--disable-gpu"] };
}
