-- Users, vets' licences, and everything that sign-in keeps.

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email !~ '[A-Z ]'),
  role text not null check (role in ('owner', 'vet')),
  display_name text not null default '',
  created_at timestamptz not null
);

create table vet_profiles (
  user_id uuid primary key references users on delete cascade,
  licence_number text not null,
  licence_region text not null,
  verified boolean not null default false,
  available boolean not null default false,
  last_seen_at timestamptz
);

create table device_tokens (
  user_id uuid not null references users on delete cascade,
  push_token text not null,
  platform text not null check (platform in ('ios', 'android', 'web')),
  updated_at timestamptz not null,
  primary key (user_id, push_token)
);
create index device_tokens_by_token on device_tokens (push_token);

create table sign_in_codes (
  email_hash text primary key,
  code_hash text not null,
  tries_left integer not null,
  expires_at timestamptz not null
);

create table sign_in_counters (
  key_hash text primary key,
  count integer not null,
  expires_at timestamptz not null
);

create table refresh_tokens (
  token_hash text primary key,
  sign_in_id uuid not null,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index refresh_tokens_by_user on refresh_tokens (user_id);
create index refresh_tokens_by_sign_in on refresh_tokens (sign_in_id);

create table erased_accounts (id_hash text primary key);

create table secrets (name text primary key, value text not null);
