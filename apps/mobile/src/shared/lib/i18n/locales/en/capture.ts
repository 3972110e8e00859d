export const paste = {
  title: "Paste an enquiry",
  how: "Copy the message in WhatsApp or your mail, and paste it below. It is read on this device.",
  message: "Message",
  fillIn: "Fill in the form",
  empty: "Paste the message first",
  tooLong: "Notes hold {{most, number}} characters at most – shorten the message",
  filled: "Filled in from the message – please check",
  nothingFound: "Nothing was plain enough to fill in",
  inNotes: "The whole message is in Notes",
};

export const matches = {
  known: "This number is already on file",
  with: "With {{name}}",
};

export const search = {
  title: "Search",
  everything: "Search everything",
  hint: "Name, company, phone or title",
  invitation: "Find any lead, contact, account, deal or task",
  nothing: "Nothing found – try fewer words, or a number’s last digits",
  first: "First {{count}} – add a word to narrow",
};

export const unplanned = {
  title: "No next step",
  leads_one: "{{count}} lead",
  leads_other: "{{count}}{{more}} leads",
  deals_one: "{{count}} deal",
  deals_other: "{{count}}{{more}} deals",
  plan: "Plan a follow-up for {{name}}",
  showMore: "Show {{count}} more",
};

export const reassign = {
  select: "Select",
  selected: "{{count}} selected",
  selectAll: "Select all",
  selectFirst: "Select the first {{count}}",
  selectNone: "Select none",
  some: "Reassign {{count}}",
  to: "Reassign to",
  replacesAll: "They become the only assignee of each task",
  othersStay: "Anyone else on these tasks stays",
  done: "{{count}} reassigned",
};
