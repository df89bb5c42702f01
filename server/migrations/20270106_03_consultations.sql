-- Consultations, with their deadlines and the two seats of their room.

create table consultations (
  id uuid primary key,
  -- No foreign key: the history outlives the pet.
  pet_id uuid,
  owner_id uuid references users on delete set null,
  vet_id uuid references users on delete set null,
  mode text not null check (mode in ('voice', 'video')),
  reason text,
  status text not null check (status in ('requested', 'accepted', 'active', 'ended', 'cancelled', 'expired', 'failed')),
  room_name text not null,
  time_zone text,
  requested_at timestamptz not null,
  accepted_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz,
  deadline_at timestamptz,
  vet_note text,
  follow_up text,
  noted_at timestamptz,
  parked_offer jsonb,
  offer_round bigint,
  owner_seat text,
  vet_seat text,
  owner_seen_at timestamptz,
  vet_seen_at timestamptz
);

create unique index one_open_request_per_owner on consultations (owner_id)
  where status in ('requested', 'accepted', 'active');
create unique index one_call_per_vet on consultations (vet_id) where status in ('accepted', 'active');
create index open_consultations on consultations (status, requested_at)
  where status in ('requested', 'accepted', 'active');
create index consultations_by_owner on consultations (owner_id, requested_at);
create index consultations_by_vet on consultations (vet_id, requested_at);

create function refuse_reopening() returns trigger language plpgsql as $$
begin
  raise exception 'a finished consultation cannot change status' using errcode = 'check_violation';
end
$$;

create trigger finished_stays_finished before update of status on consultations for each row
  when (old.status not in ('requested', 'accepted', 'active') and new.status <> old.status)
  execute function refuse_reopening();
