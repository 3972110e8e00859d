-- Up Migration

create extension if not exists btree_gist;

create table spaces (
  org_id uuid not null references organizations,
  id uuid not null,
  name text not null,
  capacity integer check (capacity > 0),
  capacities jsonb not null,
  setup_minutes integer not null check (setup_minutes >= 0),
  cleardown_minutes integer not null check (cleardown_minutes >= 0),
  -- The halls that a combination joins. A hall has none.
  part_ids uuid[] not null,
  archived boolean not null,
  search text not null,
  sort_key text collate "C" not null,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  primary key (org_id, id)
);
call isolate_by_organization('spaces');

create table bookings (
  like record_template including all,
  deal_id uuid not null,
  space_id uuid not null,
  starts_at timestamptz(3) not null,
  ends_at timestamptz(3) not null check (ends_at > starts_at),
  status text not null check (status in ('option', 'confirmed', 'released')),
  name text,
  layout text,
  guests integer check (guests >= 0),
  decision_date date check (status <> 'option' or decision_date is not null),
  held_since timestamptz(3) not null,
  confirmed_at timestamptz(3),
  foreign key (org_id, deal_id) references deals,
  foreign key (org_id, space_id) references spaces
);
call complete_record_table('bookings');
create index on bookings (org_id, deal_id);
create index on bookings (org_id, ends_at, starts_at);
create index on bookings (org_id, space_id, ends_at, starts_at);
create index on deals (org_id, event_date) where lost_reason = 'date_not_free';

-- Each hall that a confirmed booking takes, from its set-up to its clear-down. Triggers keep it, so
-- no statement on bookings or spaces can get round the constraint.
create table taken_halls (
  org_id uuid not null,
  booking_id uuid not null,
  hall_id uuid not null,
  deal_id uuid not null,
  during tstzrange not null,
  primary key (org_id, booking_id, hall_id),
  foreign key (org_id, booking_id) references bookings on delete cascade,
  foreign key (org_id, hall_id) references spaces,
  constraint one_deal_at_a_time
    exclude using gist (hall_id with =, during with &&, org_id with =, deal_id with <>)
);
call isolate_by_organization('taken_halls');

create function retake_halls(organization uuid, booking_ids uuid[]) returns void
language sql
begin atomic
  delete from taken_halls where org_id = organization and booking_id = any (booking_ids);
  insert into taken_halls
  select b.org_id, b.id, hall.id, b.deal_id, tstzrange(
    b.starts_at - make_interval(mins => greatest(s.setup_minutes, hall.setup_minutes)),
    b.ends_at + make_interval(mins => greatest(s.cleardown_minutes, hall.cleardown_minutes))
  )
  from bookings b
  join spaces s on (s.org_id, s.id) = (b.org_id, b.space_id)
  join spaces hall on hall.org_id = s.org_id
    and hall.id = any (coalesce(nullif(s.part_ids, '{}'), array[s.id]))
  where b.org_id = organization and b.id = any (booking_ids)
    and b.status = 'confirmed' and not b.archived;
end;

create function follow_booking() returns trigger
language plpgsql as $$
begin
  perform retake_halls(new.org_id, array[new.id]);
  return null;
end $$;
create trigger follow_new_booking after insert on bookings
  for each row execute function follow_booking();
create trigger follow_booking after update on bookings for each row
  when ((old.deal_id, old.space_id, old.starts_at, old.ends_at, old.status, old.archived)
    is distinct from (new.deal_id, new.space_id, new.starts_at, new.ends_at, new.status, new.archived))
  execute function follow_booking();

-- Events that are over keep the halls and buffers that they had.
create function follow_space() returns trigger
language plpgsql as $$
begin
  perform retake_halls(new.org_id, array(
    select b.id from bookings b join spaces s on (s.org_id, s.id) = (b.org_id, b.space_id)
    where b.org_id = new.org_id and b.ends_at > new.updated_at
      and (s.id = new.id or new.id = any (s.part_ids))
  ));
  return null;
end $$;
create trigger follow_space after update on spaces for each row
  when ((old.setup_minutes, old.cleardown_minutes, old.part_ids)
    is distinct from (new.setup_minutes, new.cleardown_minutes, new.part_ids))
  execute function follow_space();
