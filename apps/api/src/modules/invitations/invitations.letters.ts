import type { Letter } from "../mail/letter";

export const INVITATION_DAYS = 7;
export const RESET_LINK_HOURS = 24;

type Addressee = { name: string; organization: string };

export function invitationLetter({ name, organization }: Addressee, url: string): Letter {
  return {
    subject: `Join ${organization} on Placecard`,
    heading: `Welcome, ${name}`,
    lead: `${organization} keeps its leads, follow-ups and tasks in Placecard, and has invited you. If the app asks for your server's address, it is ${new URL(url).origin}`,
    action: { label: "Choose your password", url },
    footnote: `The link works once, for ${INVITATION_DAYS} days. If you did not expect this, you can ignore it.`,
  };
}

export function resetLinkLetter({ name, organization }: Addressee, url: string): Letter {
  return {
    subject: "Choose a new Placecard password",
    heading: `Hello, ${name}`,
    lead: `An administrator of ${organization} sent you this link to choose a new password.`,
    action: { label: "Choose a new password", url },
    footnote: `The link works once, for ${RESET_LINK_HOURS} hours. Your password stays as it is until you use it.`,
  };
}
