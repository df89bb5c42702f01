-- Pets, reminders, logs and dose records, and what sync needs to keep devices in step.

-- Every write locks its owner's row here and takes the next versions from it. So an owner's versions commit in order,
-- and a device that pulls "all after version N" cannot miss a row.
create table ledgers (
  owner_id uuid primary key references users on delete cascade,
  version bigint not null default 0,
  row_count integer not null default 0
);

create table pets (
  id uuid primary key,
  name text not null,
  species text not null check (species in ('dog', 'cat', 'other')),
  breed text,
  birth_date date,
  estimated_age_years double precision,
  age_estimated_on date,
  weight_kg double precision,
  conditions text,
  care_plan text,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  owner_id uuid not null references ledgers on delete cascade,
  version bigint not null,
  clamped_stamps text[]
);
create index pets_by_version on pets (owner_id, version);

create table reminders (
  id uuid primary key,
  pet_id uuid not null references pets on delete cascade,
  type text not null check (type in ('medication', 'treatment', 'appointment')),
  title text not null,
  dose text,
  time text not null,
  repeat text not null check (repeat in ('once', 'daily', 'weekly', 'everyN')),
  weekdays integer[],
  interval_days integer,
  start_date date not null,
  end_date date,
  time_zone text,
  lead_minutes integer,
  enabled boolean not null,
  updated_at timestamptz not null,
  owner_id uuid not null,
  version bigint not null,
  clamped_stamps text[]
);
create index reminders_by_pet on reminders (pet_id);
create index reminders_by_version on reminders (owner_id, version);

create table health_logs (
  id uuid not null,
  pet_id uuid not null references pets on delete cascade,
  date date not null,
  appetite smallint not null check (appetite between 1 and 5),
  mobility smallint not null check (mobility between 1 and 5),
  mood smallint not null check (mood between 1 and 5),
  meds_given jsonb not null,
  weight_kg double precision,
  note text,
  updated_at timestamptz not null,
  owner_id uuid not null,
  version bigint not null,
  clamped_stamps text[],
  primary key (pet_id, date)
);
create index health_logs_by_version on health_logs (owner_id, version);

-- A dose record outlives its reminder, so it has no reference to one.
create table dose_records (
  reminder_id uuid not null,
  pet_id uuid not null references pets on delete cascade,
  date date not null,
  status text not null check (status in ('given', 'skipped', 'unrecorded')),
  at timestamptz,
  label text not null,
  updated_at timestamptz not null,
  owner_id uuid not null,
  version bigint not null,
  clamped_stamps text[],
  primary key (owner_id, reminder_id, date)
);
create index dose_records_by_pet on dose_records (pet_id, date);
create index dose_records_by_version on dose_records (owner_id, version);

-- All that is kept of a deleted pet or reminder.
create table tombstones (
  owner_id uuid not null references ledgers on delete cascade,
  id uuid not null,
  kind text not null check (kind in ('pets', 'reminders')),
  version bigint not null,
  primary key (owner_id, id, kind)
);
create index tombstones_by_version on tombstones (owner_id, version);
