/** Resolves when the operator or the system asks the process to end. */
export async function stopSignal(): Promise<void> {
  // The listeners stay: npm passes Ctrl-C on, and that second signal must not cut the stop short.
  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}
