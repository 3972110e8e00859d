import { SetupError } from "@placecard/database";
import { Refusal } from "@placecard/domain";

/** Runs an entry point. A fault that its user can cure is printed in words, without a stack. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SetupError || error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
