-- Up Migration

-- Stored files that no record names: one that is still arriving, or one that is about to be removed.
create table loose_files (
  org_id uuid not null default current_org_id(),
  name text not null,
  since timestamptz not null default now(),
  primary key (org_id, name)
);
call isolate_by_organization('loose_files');
