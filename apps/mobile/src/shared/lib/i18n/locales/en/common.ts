import type { Problem, RefusalCode } from "@placecard/domain";

export const common = {
  cancel: "Cancel",
  close: "Close",
  discard: "Discard",
  done: "Done",
  edit: "Edit",
  goBack: "Go back",
  loading: "Loading",
  messages: "Messages",
  leaveEmpty: "Leave empty",
  mine: "Mine",
  no: "No",
  none: "None",
  notNow: "Not now",
  open: "Open",
  refresh: "Refresh",
  retry: "Retry",
  save: "Save",
  undo: "Undo",
  yes: "Yes",
  you: "You",
};

export const roles = { staff: "Staff", manager: "Manager" };

export const dates = {
  yesterday: "Yesterday",
  today: "Today",
  tomorrow: "Tomorrow",
  overdue_one: "{{count}} day overdue",
  overdue_other: "{{count}} days overdue",
  date: "Date",
  time: "Time",
  hour: "Hour",
  minutes: "Minutes",
  previousMonth: "Previous month",
  nextMonth: "Next month",
  previousYear: "Previous year",
  nextYear: "Next year",
  chooseMonth: "Choose a month",
  chooseDate: "Choose a date",
};

export const list = {
  search: "Search",
  clearSearch: "Clear search",
  results: "Results",
  searchForMore: "Search to find others",
  filters: "Filters",
  filtersButton_zero: "Filters",
  filtersButton_one: "Filters, {{count}} on",
  filtersButton_other: "Filters, {{count}} on",
  archivedOnly: "Archived only",
  reset: "Reset",
  noneYet: "There are none yet",
  noMatch: "Nothing matches",
  showAll: "Show all",
};

export const record = {
  archive: "Archive",
  archived: "Archived",
  archivedToast: "{{name}}\nArchived",
  restore: "Restore",
  restoredToast: "{{name}}\nRestored",
  unassigned: "Nobody yet",
  assignedToast: "Assignee changed",
};

export const reach = {
  call: "Call",
  callName: "Call {{name}}",
  email: "Email",
  whatsApp: "WhatsApp",
  noApp: "This device has no app for that",
};

export const form = {
  back: "Back",
  next: "Next",
  stepOf: "Step {{step}} of {{steps}}",
  steps: "Steps",
  discardTitle: "Discard your changes?",
  discardNote: "What you typed here has not been saved.",
  keepEditing: "Keep editing",
  draftRestored: "Your draft from earlier",
  startAgain: "Start again",
};

export const problem: Record<Problem, string> = {
  required: "This is needed",
  invalid: "This cannot be used – check it",
  too_long: "This is too long",
  too_short: "This is too short",
  out_of_range: "This is out of range",
  invalid_email: "Enter an address like name@example.com",
  invalid_phone: "Check the number – start with + for another country",
  not_in_future: "Choose a time in the future",
  before_start: "The due date must be on or after the start date",
  wrong_content: "This file is not of the type that its name ends with",
  empty_file: "This file is empty",
  file_too_large: "This file is larger than 10 MB",
  too_many_files: "A task can have 10 attachments at most",
  erased: "This person has since been erased – take out their details and save again",
  not_bookable: "This is lost or archived, and takes no bookings",
  locked: "This can no longer be changed",
  unknown_field: "The server does not know this field – ask your administrator to update it",
};

export const refusal: Record<RefusalCode, string> = {
  unreadable: "This could not be read",
  unauthenticated: "Your session has ended – sign in again",
  invalid_credentials: "Invalid credentials",
  not_authorized: "Account not authorized – contact your administrator",
  forbidden: "Only a manager can do this, and only with active colleagues",
  not_found: "This could not be found on the server",
  conflict: "Changed by someone else",
  already_exists: "The server already has this",
  already_converted: "This lead has already been converted to a deal",
  space_taken: "Another deal has this space at that time",
  has_bookings: "Release this deal's bookings before archiving it",
  too_large: "This is too large",
  unsupported_type: "Only photos, PDFs and office documents can be attached",
  invalid: "This breaks a rule",
  no_mail: "This server sends no email – ask your administrator for a password link",
  rate_limited: "Too many attempts – try again in {{minutes}} min",
  internal: "Something went wrong on the server",
  unavailable: "The server is busy – try again shortly",
};

export const failure = {
  takenBy: "{{name}} has this space at that time",
  earlierOption: "{{name}} has an earlier option – only a manager can confirm past it",
  unreachable: "Server unreachable",
  timeout: "Server unreachable – it took too long to answer",
  storage:
    "Not saved: this device's storage is full or unavailable. Free some space and try again.",
};
