-- What the operator's tools keep: the service's identity, the audit trail, and what a restore must not undo.
-- Triggers fill the last two, so that a change made by hand in SQL is recorded too.

create table service (
  id uuid primary key default gen_random_uuid(),
  is_production boolean not null default false
);
create unique index one_service on service ((true));
insert into service default values;

create table revocations (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  subject text not null
);

-- A revocation outlives an erased account, so it names its subject by a hash: the one that erased_accounts keeps.
create function revocation_subject(id uuid) returns text language sql immutable as $$
  select translate(encode(sha256(convert_to(id::text, 'UTF8')), 'base64'), '+/=', '-_')
$$;

-- Its arguments are the kind of revocation, and the column that holds the subject's id.
create function record_revocation() returns trigger language plpgsql as $$
begin
  insert into revocations (kind, subject) values (tg_argv[0], revocation_subject((to_jsonb(old) ->> tg_argv[1])::uuid));
  return null;
end
$$;

create trigger revoke_account after delete on users for each row
  execute function record_revocation('account-erased', 'id');
create trigger revoke_sign_in after update of blocked on users for each row when (new.blocked and not old.blocked)
  execute function record_revocation('account-blocked', 'id');
create trigger revoke_licence after update of verified on vet_profiles for each row when (old.verified and not new.verified)
  execute function record_revocation('vet-withdrawn', 'user_id');
create trigger revoke_profile after delete on vet_profiles for each row
  execute function record_revocation('vet-withdrawn', 'user_id');

create table audit_events (
  id bigint generated always as identity primary key,
  at timestamptz not null,
  action text not null,
  user_id uuid references users on delete set null,
  -- A vet's region and number at the time. It stays when the vet's account goes.
  licence text,
  -- The pet is found through the consultation, which forgets it when its owner is erased.
  consultation_id uuid unique references consultations on delete set null
);
create index audit_events_by_user on audit_events (user_id);

create function audit_vet() returns trigger language plpgsql as $$
declare
  vet vet_profiles := case when tg_op = 'DELETE' then old else new end;
begin
  insert into audit_events (at, action, user_id, licence) values (
    now(),
    case
      when tg_op = 'INSERT' then 'vet-added'
      when tg_op = 'DELETE' then 'vet-deleted'
      when old.verified and not new.verified then 'vet-withdrawn'
      when new.verified and not old.verified then 'vet-verified'
      else 'vet-licence-changed'
    end,
    (select id from users where id = vet.user_id),
    vet.licence_region || ' ' || vet.licence_number
  );
  return null;
end
$$;

create trigger audit_vet after insert or delete on vet_profiles for each row execute function audit_vet();
create trigger audit_vet_change after update of verified, licence_number, licence_region on vet_profiles for each row
  when ((old.verified, old.licence_number, old.licence_region) <> (new.verified, new.licence_number, new.licence_region))
  execute function audit_vet();

create function audit_vet_name() returns trigger language plpgsql as $$
begin
  insert into audit_events (at, action, user_id, licence)
    select now(), 'vet-renamed', user_id, licence_region || ' ' || licence_number from vet_profiles where user_id = new.id;
  return null;
end
$$;

create trigger audit_vet_name after update of display_name, email on users for each row
  when (new.role = 'vet' and (old.display_name, old.email) <> (new.display_name, new.email))
  execute function audit_vet_name();
