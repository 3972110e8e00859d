-- Up Migration

-- A draft is an uploaded file whose columns are being chosen. A run that fails is a draft again.
create table imports (
  org_id uuid not null default current_org_id() references organizations,
  id uuid not null,
  kind text not null check (kind in ('leads', 'accounts', 'contacts', 'deals')),
  file_name text not null,
  status text not null default 'draft' check (status in ('draft', 'running', 'done', 'undone')),
  options jsonb not null,
  surveyed jsonb,
  failure text,
  headers text[] not null default '{}',
  total integer not null default 0,
  created integer not null default 0,
  duplicate integer not null default 0,
  refused integer not null default 0,
  archived integer not null default 0,
  created_at timestamptz not null default now(),
  started_at timestamptz,
  -- The `updated_at` that its records were given, by which an undo knows the untouched ones.
  stored_at timestamptz(3),
  primary key (org_id, id)
);
call isolate_by_organization('imports');

create table import_batches (
  org_id uuid not null default current_org_id(),
  import_id uuid not null,
  first_row integer not null,
  record_ids uuid[] not null,
  -- The accounts that were added because these rows named them.
  account_ids uuid[] not null,
  -- As CSV, each with its reason.
  refused_lines text not null,
  primary key (org_id, import_id, first_row),
  foreign key (org_id, import_id) references imports
);
call isolate_by_organization('import_batches');
