export { createApp } from "./app";
export { createLogger } from "./lib/logger";
export { runCommand } from "./lib/run-command";
export { openServices, type Services } from "./lib/services";
export { loadEnvironment, readVariables, type Settings, settingSchemas } from "./lib/settings";
export {
  addOrganization,
  addUser,
  type NewOrganization,
  type NewUser,
} from "./modules/people/people.service";
export { type RunningServer, startServer, stopSignal } from "./server";
