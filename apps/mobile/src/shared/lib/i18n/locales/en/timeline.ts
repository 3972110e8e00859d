export const timeline = {
  title: "History",
  created: "{{kind}} created",
  changed: "Changed",
  archived: "Archived",
  restored: "Restored",
  erased: "Personal details erased",
  by: "By {{name}}",
  for: "For {{name}}",
  byAdministrator: "By an administrator",
  unknownRecord: "Another record",
  earlier: "Show earlier",
  partial: "The rest is not saved on this device yet",
};

export const comment = {
  one: "Comment",
  new: "New comment",
  add: "Add a comment",
  saved: "Comment saved",
  fields: {
    text: "Comment",
    lead_id: "Lead",
    follow_up_id: "Follow-up",
    task_id: "Task",
    deal_id: "Deal",
    account_id: "Account",
    contact_id: "Contact",
  },
};
