-- Up Migration

create table targets (
  org_id uuid not null default current_org_id(),
  month text collate "C" not null check (month ~ '^\d{4}-(0[1-9]|1[0-2])$'),
  user_id uuid not null,
  amount numeric(14, 2) not null check (amount > 0 and amount <> 'NaN'),
  primary key (org_id, month, user_id),
  foreign key (org_id, user_id) references profiles
);
call isolate_by_organization('targets');

-- Kept on the lead so that a report need not join every follow-up. It leaves `updated_at` alone:
-- logging a call must not put a colleague's edit of the lead in conflict.
create function note_first_contact() returns trigger
language plpgsql as $$
begin
  -- The lock comes first, so that the next statement sees a call that was logged at the same time.
  perform from leads where (org_id, id) = (new.org_id, new.lead_id) for no key update;
  update leads l set first_contact_at = earliest.done_at
  from (
    select min(done_at) as done_at from follow_ups
    where (org_id, lead_id) = (new.org_id, new.lead_id) and not archived
  ) earliest
  where (l.org_id, l.id) = (new.org_id, new.lead_id)
    and l.first_contact_at is distinct from earliest.done_at;
  return null;
end $$;

create trigger first_contact_made after insert on follow_ups for each row
when (new.lead_id is not null and new.done_at is not null)
execute function note_first_contact();

create trigger first_contact_changed after update on follow_ups for each row
when (new.lead_id is not null and (new.done_at, new.archived) is distinct from (old.done_at, old.archived))
execute function note_first_contact();

-- Each holds all that its table of the report reads, so a year's figures never touch the rows.
create index on follow_ups (org_id, done_at) include (assigned_to, is_visit, checkin_at)
  where not archived and done_at is not null;
create index on leads (org_id, created_at) include (assigned_to, source, status, first_contact_at)
  where not archived;
create index on leads (org_id, closed_at) include (assigned_to, status, lost_reason)
  where not archived and closed_at is not null;
create index on deals (org_id, closed_at) include (owner_id, stage, amount, lost_reason)
  where not archived and closed_at is not null;
create index on deals (org_id, expected_close) include (owner_id, expected_value)
  where not archived and stage not in ('won', 'lost');
