// A closed page cannot run.
export const defineBackgroundTask = (): void => undefined;
export const wantBackgroundTask = (): Promise<void> => Promise.resolve();
