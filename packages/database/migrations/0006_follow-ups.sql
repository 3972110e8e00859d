-- Up Migration

create table follow_ups (
  like record_template including all,
  lead_id uuid,
  account_id uuid,
  deal_id uuid,
  kind text not null check (kind in ('fresh', 'repeat')),
  status text not null check (status in ('pending', 'done', 'rescheduled', 'cancelled')),
  outcome text check (outcome in ('spoke', 'no_answer', 'call_back', 'not_interested')),
  next_at timestamptz(3) not null,
  assigned_to uuid not null,
  notes text,
  is_visit boolean not null,
  checkin_lat double precision check (checkin_lat between -90 and 90),
  checkin_lng double precision check (checkin_lng between -180 and 180),
  checkin_at timestamptz(3),
  done_at timestamptz(3),
  check ((checkin_lat is null) = (checkin_lng is null)),
  check (num_nonnulls(lead_id, account_id, deal_id) = 1),
  foreign key (org_id, lead_id) references leads,
  foreign key (org_id, account_id) references accounts,
  foreign key (org_id, deal_id) references deals,
  foreign key (org_id, assigned_to) references profiles
);
call complete_record_table('follow_ups');
create index on follow_ups (org_id, lead_id);
create index on follow_ups (org_id, lead_id) where not archived and status in ('pending', 'rescheduled');
create index on follow_ups (org_id, account_id) where account_id is not null;
create index on follow_ups (org_id, deal_id) where deal_id is not null;
create index on follow_ups (org_id, kind, archived, sort_key, id);
create index on follow_ups (org_id, assigned_to, next_at);
create index on follow_ups (org_id, assigned_to, next_at)
  where not archived and status in ('pending', 'rescheduled');
