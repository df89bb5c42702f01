-- Carers: people who look after another's pets, by invitation.

-- An invitation, which once accepted is the carer's access. An ended one stays, to name the maker of old records.
create table carers (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  -- Null once it has ended.
  email text,
  -- Null until it is accepted.
  carer_id uuid references users on delete cascade,
  last_day date,
  ends_at timestamptz,
  invited_at timestamptz not null,
  accepted_at timestamptz,
  ended_at timestamptz,
  -- Set by a restore. Until then, this carer's devices may send other people's edits that the server has lost.
  relays_until timestamptz
);
create unique index one_invitation_per_address on carers (email, owner_id);
create index carers_by_owner on carers (owner_id);
create index carers_by_carer on carers (carer_id);
create index carers_by_end on carers (ends_at) where ended_at is null;

-- An earlier last day counts too, since a restore would bring back the later one.
create trigger revoke_care after update on carers for each row
  when (old.ended_at is null and (new.ended_at is not null or new.ends_at < coalesce(old.ends_at, 'infinity')))
  execute function record_revocation('carer-removed', 'id');

-- What each signed-in phone has said of its alerts, so that an owner can be warned when none will ring.
create table alert_choices (
  sign_in_id uuid not null references sign_ins on delete cascade,
  -- No foreign key: it is one person's choice, and no part of the owner's data.
  household uuid not null,
  alerts text not null check (alerts in ('on-time', 'later', 'off')),
  primary key (household, sign_in_id)
);
create index alert_choices_by_sign_in on alert_choices (sign_in_id);

alter table consultations add column caller_id uuid references users on delete set null;
update consultations set caller_id = owner_id;

drop index one_open_request_per_owner;
create unique index one_open_request_per_caller on consultations (caller_id)
  where status in ('requested', 'accepted', 'active');
create unique index one_open_request_per_pet on consultations (pet_id, owner_id)
  where status in ('requested', 'accepted', 'active');
create index consultations_by_caller on consultations (caller_id, requested_at);
