-- A row for each sign-in, which its tokens depend on; several live codes for one address; and blocked users.

create table sign_ins (
  id uuid primary key,
  user_id uuid not null references users on delete cascade
);
create index sign_ins_by_user on sign_ins (user_id);

insert into sign_ins select distinct sign_in_id, user_id from refresh_tokens;
alter table refresh_tokens add foreign key (sign_in_id) references sign_ins on delete cascade;

-- Until its device next saves it, a push token goes with its user's latest sign-in. With none, all have signed out.
alter table device_tokens add column sign_in_id uuid references sign_ins on delete cascade;
update device_tokens set sign_in_id = (
  select sign_in_id from refresh_tokens where user_id = device_tokens.user_id order by expires_at desc limit 1
);
delete from device_tokens where sign_in_id is null;
alter table device_tokens alter column sign_in_id set not null;
create index device_tokens_by_sign_in on device_tokens (sign_in_id);

alter table sign_in_codes
  drop constraint sign_in_codes_pkey,
  add primary key (email_hash, code_hash),
  alter column tries_left drop not null,
  add column retry_key_hash text;

alter table users add column blocked boolean not null default false;
