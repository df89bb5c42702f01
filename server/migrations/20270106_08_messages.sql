-- What a consultation holds beside the call: urgent signs, a turn in the queue, messages, photos and corrections.

alter table consultations
  add column urgent_signs text[] not null default '{}',
  add column needs_text boolean not null default false,
  add column after_hand_back boolean not null default false,
  add column source_hash text,
  add column turn integer not null default 0,
  add column passed_by uuid[] not null default '{}',
  add column pet_name text,
  add column licence_number text,
  add column licence_region text,
  add column follow_up_on date,
  add column note_versions jsonb not null default '[]',
  add column referred_at timestamptz,
  add column hand_back_reason text,
  add column message_count integer not null default 0;

-- Today's name and licence are the best that is known of earlier calls.
update consultations set pet_name = pets.name
  from pets where pets.id = consultations.pet_id and pets.owner_id = consultations.owner_id;
update consultations set licence_number = vet_profiles.licence_number, licence_region = vet_profiles.licence_region
  from vet_profiles where vet_profiles.user_id = consultations.vet_id;

create table messages (
  consultation_id uuid not null references consultations on delete cascade,
  id uuid not null,
  position integer not null,
  sender text not null check (sender in ('owner', 'vet')),
  sent_at timestamptz not null,
  text text,
  photo_size jsonb,
  jpeg bytea,
  -- The consultation in which a carried message was first sent. Its row there holds the photo.
  carried_from uuid,
  primary key (consultation_id, id),
  unique (consultation_id, position)
);

-- A JPEG does not compress further.
alter table messages alter column jpeg set storage external;
