-- Up Migration

-- The columns that every kind of record has. Tables copy them with `like`.
create table record_template (
  org_id uuid not null,
  id uuid not null,
  created_by uuid,
  updated_by uuid,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  archived boolean not null,
  sort_key text collate "C" not null,
  search text not null,
  primary key (org_id, id)
);

-- What `like` does not copy: the keys to people, the list and search indexes, and the policy.
-- The search index leaves out `org_id`, whose one long entry would cost more than the words do.
create procedure complete_record_table(record_table regclass)
language plpgsql as $$
begin
  execute format(
    'alter table %1$s
       add foreign key (org_id) references organizations,
       add foreign key (org_id, created_by) references profiles;
     create index on %1$s (org_id, archived, sort_key, id);
     create index on %1$s using gin (search gin_trgm_ops);',
    record_table
  );
  call isolate_by_organization(record_table);
end $$;

create table leads (
  like record_template including all,
  first_name text not null,
  last_name text,
  phone text not null,
  email text,
  designation text,
  company_name text,
  company_address text,
  industry text,
  source text not null check (source in ('walk_in', 'referral', 'web', 'event', 'cold_call', 'other')),
  category text not null,
  rating text not null check (rating in ('hot', 'warm', 'cold')),
  status text not null check (status in ('new', 'contacted', 'qualified', 'converted', 'lost')),
  reference_name text,
  reference_phone text,
  notes text,
  assigned_to uuid,
  event_date date,
  guests integer check (guests >= 0),
  guest_rooms integer check (guest_rooms >= 0),
  lost_reason text check (lost_reason in ('price', 'date_not_free', 'other_venue', 'cancelled', 'no_reply', 'other')),
  closed_at timestamptz(3),
  first_contact_at timestamptz(3),
  foreign key (org_id, assigned_to) references profiles
);
call complete_record_table('leads');
create index on leads (org_id, assigned_to, archived, sort_key, id);
create index on leads (org_id, status, archived, sort_key, id);
create index on leads (org_id, phone);
create index on leads (org_id, assigned_to, sort_key, id)
  where not archived and status not in ('converted', 'lost');
