export { createApp } from "./app";
export { createLogger } from "./lib/logger";
export { runCommand } from "./lib/run-command";
export { openServices, type Services } from "./lib/services";
export { loadEnvironment, readVariables, type Settings, settingSchemas } from "./lib/settings";
export { stopSignal } from "./lib/stop-signal";
export { saveChecklistItem } from "./modules/events/checklists.service";
export {
  invite,
  issueResetLink,
  listInvitations,
  revokeInvitation,
} from "./modules/invitations/invitations.service";
export { commandLine } from "./modules/log/log.queries";
export { deliverMail } from "./modules/mail/mail.service";
export type { Mail, Mailer } from "./modules/mail/mailer";
export { mailUnreadEntries } from "./modules/mail/unread-mail.service";
export { remindOfDueWork } from "./modules/notifications/reminders.service";
export { addOrganization } from "./modules/organization/organization.service";
export { addUser } from "./modules/people/people.service";
export { setTeamPhoto } from "./modules/people/team-photos";
export { saveSpace } from "./modules/spaces/spaces.service";
export { type RunningServer, startServer } from "./server";
