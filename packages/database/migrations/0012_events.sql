-- Up Migration

create table checklist_items (
  org_id uuid not null default current_org_id() references organizations,
  id uuid not null default gen_random_uuid(),
  category text not null,
  title text not null,
  type text not null,
  -- Null gives the task to the deal's owner.
  assignee_id uuid,
  days_before integer not null check (days_before >= 0),
  primary key (org_id, id),
  foreign key (org_id, assignee_id) references profiles
);
create index on checklist_items (org_id, category);
call isolate_by_organization('checklist_items');

-- Here, because deals are created after tasks.
alter table tasks add foreign key (org_id, deal_id) references deals;
-- With all that it takes to tell who has yet to see a change.
create index on tasks (org_id, deal_id) include (assignee_ids, created_at, archived)
  where deal_id is not null;

-- The tasks that a checklist made. A deal that has any gets no more.
create table checklist_tasks (
  org_id uuid not null default current_org_id(),
  deal_id uuid not null,
  task_id uuid not null,
  days_before integer not null,
  -- The date that the checklist last gave it. If the task has another, someone chose that.
  planned_for date not null,
  primary key (org_id, deal_id, task_id),
  foreign key (org_id, deal_id) references deals,
  foreign key (org_id, task_id) references tasks
);
call isolate_by_organization('checklist_tasks');

create table event_changes (
  org_id uuid not null,
  id uuid not null,
  deal_id uuid not null,
  actor_id uuid not null,
  lines jsonb[] not null,
  -- Who has yet to see it is not stored, so that it follows a task that is handed on.
  seen_by uuid[] not null,
  search text not null,
  sort_key text collate "C" not null,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, deal_id) references deals,
  foreign key (org_id, actor_id) references profiles
);
create index on event_changes (org_id, deal_id);
create index on event_changes (org_id, sort_key, id);
create index on event_changes (org_id, updated_at);
call isolate_by_organization('event_changes');
