-- Up Migration

create table accounts (
  like record_template including all,
  name text not null,
  phone text,
  email text,
  whatsapp text,
  address text
);
call complete_record_table('accounts');

create table contacts (
  like record_template including all,
  full_name text not null,
  designation text,
  account_id uuid,
  phone text,
  email text,
  whatsapp text,
  foreign key (org_id, account_id) references accounts
);
call complete_record_table('contacts');
create index on contacts (org_id, account_id);
create index on contacts (org_id, phone) where phone is not null;
create index on contacts (org_id, whatsapp) where whatsapp is not null;

create table deals (
  like record_template including all,
  name text not null,
  account_id uuid,
  lead_id uuid,
  stage text not null check (stage in ('prospect', 'proposal', 'negotiation', 'won', 'lost')),
  amount numeric(14, 2) not null check (amount >= 0 and amount <> 'NaN'),
  probability integer not null check (probability between 0 and 100),
  expected_value numeric(14, 2) not null check (expected_value = round(amount * probability * 0.01, 2)),
  -- For the pipeline's totals: whole numbers add up several times faster.
  amount_cents bigint not null generated always as (amount * 100) stored,
  expected_cents bigint not null generated always as (expected_value * 100) stored,
  expected_close date,
  closed_at timestamptz(3),
  owner_id uuid not null,
  category text,
  event_date date,
  guests integer check (guests >= 0),
  guest_rooms integer check (guest_rooms >= 0),
  lost_reason text check (lost_reason in ('price', 'date_not_free', 'other_venue', 'cancelled', 'no_reply', 'other')),
  kitchen_notes text,
  setup_notes text,
  billing_notes text,
  foreign key (org_id, account_id) references accounts,
  foreign key (org_id, lead_id) references leads,
  foreign key (org_id, owner_id) references profiles
);
call complete_record_table('deals');
create index on deals (org_id, archived, stage, sort_key, id);
create index on deals (org_id, stage) include (amount_cents, expected_cents) where not archived;
create index on deals (org_id, account_id);
create index on deals (org_id, lead_id);
create index on deals (org_id, owner_id, sort_key, id) where not archived and stage not in ('won', 'lost');
