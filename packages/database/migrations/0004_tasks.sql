-- Up Migration

create table tasks (
  like record_template including all,
  title text not null,
  type text not null,
  status text not null check (status in ('open', 'in_progress', 'closed')),
  priority text not null check (priority in ('low', 'medium', 'high', 'urgent')),
  start_date date not null,
  due_date date not null,
  -- In the row, so that an edit to them has the task's version and conflicts like any other.
  assignee_ids uuid[] not null check (cardinality(assignee_ids) > 0),
  description text,
  deal_id uuid,
  closed_at timestamptz(3),
  check (due_date >= start_date),
  check ((status = 'closed') = (closed_at is not null))
);
call complete_record_table('tasks');
create index on tasks (org_id, type) include (status, assignee_ids) where not archived;
create index on tasks (org_id, due_date);
create index on tasks (org_id, due_date) where status <> 'closed';
create index on tasks (org_id, sort_key, id) where not archived and status <> 'closed';

create table attachments (
  like record_template including all,
  task_id uuid not null,
  file_name text not null,
  file_path text not null,
  mime_type text not null,
  size_bytes integer not null,
  has_thumbnail boolean not null,
  uploaded_by uuid not null,
  foreign key (org_id, task_id) references tasks,
  foreign key (org_id, uploaded_by) references profiles
);
call complete_record_table('attachments');
create index on attachments (org_id, task_id);
