SET check_function_bodies = false;
CREATE FUNCTION public.audit_vet() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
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
CREATE FUNCTION public.audit_vet_name() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  insert into audit_events (at, action, user_id, licence)
    select now(), 'vet-renamed', user_id, licence_region || ' ' || licence_number from vet_profiles where user_id = new.id;
  return null;
end
$$;
CREATE FUNCTION public.record_revocation() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  insert into revocations (kind, subject) values (tg_argv[0], revocation_subject((to_jsonb(old) ->> tg_argv[1])::uuid));
  return null;
end
$$;
CREATE FUNCTION public.refuse_reopening() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  raise exception 'a finished consultation cannot change status' using errcode = 'check_violation';
end
$$;
CREATE FUNCTION public.revocation_subject(id uuid) RETURNS text
    LANGUAGE sql IMMUTABLE
    AS $$
  select translate(encode(sha256(convert_to(id::text, 'UTF8')), 'base64'), '+/=', '-_')
$$;
CREATE TABLE public.alert_choices (
    sign_in_id uuid NOT NULL,
    household uuid NOT NULL,
    alerts text NOT NULL,
    CONSTRAINT alert_choices_alerts_check CHECK ((alerts = ANY (ARRAY['on-time'::text, 'later'::text, 'off'::text])))
);
CREATE TABLE public.audit_events (
    id bigint NOT NULL,
    at timestamp with time zone NOT NULL,
    action text NOT NULL,
    user_id uuid,
    licence text,
    consultation_id uuid
);
ALTER TABLE public.audit_events ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.audit_events_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.carers (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    email text,
    carer_id uuid,
    last_day date,
    ends_at timestamp with time zone,
    invited_at timestamp with time zone NOT NULL,
    accepted_at timestamp with time zone,
    ended_at timestamp with time zone,
    relays_until timestamp with time zone
);
CREATE TABLE public.consultations (
    id uuid NOT NULL,
    pet_id uuid,
    owner_id uuid,
    vet_id uuid,
    mode text NOT NULL,
    reason text,
    status text NOT NULL,
    room_name text NOT NULL,
    time_zone text,
    requested_at timestamp with time zone NOT NULL,
    accepted_at timestamp with time zone,
    started_at timestamp with time zone,
    ended_at timestamp with time zone,
    deadline_at timestamp with time zone,
    vet_note text,
    follow_up text,
    noted_at timestamp with time zone,
    owner_seat text,
    vet_seat text,
    owner_seen_at timestamp with time zone,
    vet_seen_at timestamp with time zone,
    end_reason text,
    media_connected boolean DEFAULT false NOT NULL,
    owner_choices jsonb,
    vet_choices jsonb,
    urgent_signs text[] DEFAULT '{}'::text[] NOT NULL,
    needs_text boolean DEFAULT false NOT NULL,
    after_hand_back boolean DEFAULT false NOT NULL,
    source_hash text,
    turn integer DEFAULT 0 NOT NULL,
    passed_by uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    pet_name text,
    licence_number text,
    licence_region text,
    follow_up_on date,
    note_versions jsonb DEFAULT '[]'::jsonb NOT NULL,
    referred_at timestamp with time zone,
    hand_back_reason text,
    message_count integer DEFAULT 0 NOT NULL,
    caller_id uuid,
    CONSTRAINT consultations_mode_check CHECK ((mode = ANY (ARRAY['voice'::text, 'video'::text]))),
    CONSTRAINT consultations_status_check CHECK ((status = ANY (ARRAY['requested'::text, 'accepted'::text, 'active'::text, 'ended'::text, 'cancelled'::text, 'expired'::text, 'failed'::text])))
);
CREATE TABLE public.device_tokens (
    user_id uuid NOT NULL,
    push_token text NOT NULL,
    platform text NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    sign_in_id uuid NOT NULL,
    CONSTRAINT device_tokens_platform_check CHECK ((platform = ANY (ARRAY['ios'::text, 'android'::text, 'web'::text])))
);
CREATE TABLE public.erased_accounts (
    id_hash text NOT NULL
);
CREATE TABLE public.ledgers (
    owner_id uuid NOT NULL,
    version bigint DEFAULT 0 NOT NULL,
    bytes bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.messages (
    consultation_id uuid NOT NULL,
    id uuid NOT NULL,
    "position" integer NOT NULL,
    sender text NOT NULL,
    sent_at timestamp with time zone NOT NULL,
    text text,
    photo_size jsonb,
    jpeg bytea,
    carried_from uuid,
    CONSTRAINT messages_sender_check CHECK ((sender = ANY (ARRAY['owner'::text, 'vet'::text])))
);
ALTER TABLE ONLY public.messages ALTER COLUMN jpeg SET STORAGE EXTERNAL;
CREATE TABLE public.migrations (
    name text NOT NULL
);
CREATE TABLE public.pets (
    id uuid NOT NULL,
    name text NOT NULL,
    species text NOT NULL,
    birth_date date,
    estimated_age_years double precision,
    age_estimated_on date,
    created_at timestamp with time zone NOT NULL,
    owner_id uuid NOT NULL,
    CONSTRAINT pets_species_check CHECK ((species = ANY (ARRAY['dog'::text, 'cat'::text, 'other'::text])))
);
CREATE TABLE public.records (
    kind text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    owner_id uuid NOT NULL,
    pet_id uuid,
    version bigint NOT NULL,
    edits text
);
CREATE TABLE public.refresh_tokens (
    token_hash text NOT NULL,
    sign_in_id uuid NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.revocations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    kind text NOT NULL,
    subject text NOT NULL
);
CREATE TABLE public.secrets (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.service (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    is_production boolean DEFAULT false NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email_hash text NOT NULL,
    code_hash text NOT NULL,
    tries_left integer,
    expires_at timestamp with time zone NOT NULL,
    retry_key_hash text
);
CREATE TABLE public.sign_in_counters (
    key_hash text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_ins (
    id uuid NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.sync_receipts (
    owner_id uuid NOT NULL,
    series uuid NOT NULL,
    count bigint NOT NULL,
    version bigint NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    role text NOT NULL,
    display_name text DEFAULT ''::text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    blocked boolean DEFAULT false NOT NULL,
    CONSTRAINT users_email_check CHECK ((email !~ '[A-Z ]'::text)),
    CONSTRAINT users_role_check CHECK ((role = ANY (ARRAY['owner'::text, 'vet'::text])))
);
CREATE TABLE public.vet_profiles (
    user_id uuid NOT NULL,
    licence_number text NOT NULL,
    licence_region text NOT NULL,
    verified boolean DEFAULT false NOT NULL,
    available boolean DEFAULT false NOT NULL,
    last_seen_at timestamp with time zone
);
INSERT INTO public.audit_events (id, at, action, user_id, licence, consultation_id) OVERRIDING SYSTEM VALUE VALUES (1, '2027-01-06 12:29:08.34338+00', 'vet-added', 'a136a53d-02d5-4b5e-90aa-a9bd642f883a', 'Local sample 0001', NULL);
INSERT INTO public.audit_events (id, at, action, user_id, licence, consultation_id) OVERRIDING SYSTEM VALUE VALUES (2, '2027-01-06 12:29:08.361689+00', 'vet-added', '302f4062-c817-4b9c-af5b-a2a86e496d32', 'Local sample 0002', NULL);
INSERT INTO public.audit_events (id, at, action, user_id, licence, consultation_id) OVERRIDING SYSTEM VALUE VALUES (3, '2027-01-06 12:29:08.394969+00', 'vet-added', 'ff4ac12a-de72-44fa-bd5f-dc44cbfb479d', 'Test T-1', NULL);
INSERT INTO public.audit_events (id, at, action, user_id, licence, consultation_id) OVERRIDING SYSTEM VALUE VALUES (4, '2027-01-06 12:29:09.452043+00', 'vet-added', '02fd3938-5ad9-4537-bf2b-75b092717a41', 'Test T-1', NULL);
INSERT INTO public.consultations (id, pet_id, owner_id, vet_id, mode, reason, status, room_name, time_zone, requested_at, accepted_at, started_at, ended_at, deadline_at, vet_note, follow_up, noted_at, owner_seat, vet_seat, owner_seen_at, vet_seen_at, end_reason, media_connected, owner_choices, vet_choices, urgent_signs, needs_text, after_hand_back, source_hash, turn, passed_by, pet_name, licence_number, licence_region, follow_up_on, note_versions, referred_at, hand_back_reason, message_count, caller_id) VALUES ('3390059d-3d2c-476b-8cec-44403324c458', '82244904-3163-43d0-9fb7-115802af406e', '926f1ece-9c23-484f-bdaf-4ade365e428c', 'ff4ac12a-de72-44fa-bd5f-dc44cbfb479d', 'video', 'Reason kept', 'ended', 'room-3390059d-3d2c-476b-8cec-44403324c458', NULL, '2026-03-10 12:00:01.525+00', '2026-03-10 12:00:01.968+00', NULL, '2026-03-10 12:00:02.055+00', NULL, 'Summary kept', 'Follow-up kept', '2026-03-10 12:00:02.218+00', NULL, NULL, NULL, NULL, 'not-connected', false, NULL, NULL, '{}', false, false, NULL, 0, '{}', 'ミケ 🐈 kept', 'T-1', 'Test', NULL, '[{"notedAt": "2026-03-10T12:00:02.133Z", "vetNote": "Before correction kept", "followUp": null, "followUpOn": null}]', NULL, NULL, 2, '926f1ece-9c23-484f-bdaf-4ade365e428c');
INSERT INTO public.consultations (id, pet_id, owner_id, vet_id, mode, reason, status, room_name, time_zone, requested_at, accepted_at, started_at, ended_at, deadline_at, vet_note, follow_up, noted_at, owner_seat, vet_seat, owner_seen_at, vet_seen_at, end_reason, media_connected, owner_choices, vet_choices, urgent_signs, needs_text, after_hand_back, source_hash, turn, passed_by, pet_name, licence_number, licence_region, follow_up_on, note_versions, referred_at, hand_back_reason, message_count, caller_id) VALUES ('f1b36a2b-6ec8-48f5-b226-6704915fcece', NULL, NULL, '02fd3938-5ad9-4537-bf2b-75b092717a41', 'video', NULL, 'ended', 'room-f1b36a2b-6ec8-48f5-b226-6704915fcece', NULL, '2026-03-10 12:00:02.451+00', '2026-03-10 12:00:02.747+00', NULL, '2026-03-10 12:00:02.798+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'not-connected', false, NULL, NULL, '{}', false, false, NULL, 0, '{}', NULL, 'T-1', 'Test', NULL, '[]', NULL, NULL, 0, NULL);
INSERT INTO public.device_tokens (user_id, push_token, platform, updated_at, sign_in_id) VALUES ('926f1ece-9c23-484f-bdaf-4ade365e428c', 'push-kept', 'ios', '2026-03-10 12:00:01.457+00', '72896b07-504b-4f4f-bcbf-5927caa1f0b0');
INSERT INTO public.erased_accounts (id_hash) VALUES ('0MvUOJO7N_elu5qS-KXB2Rlg_KBZxZh3ly3BVJaZfig');
INSERT INTO public.ledgers (owner_id, version, bytes) VALUES ('926f1ece-9c23-484f-bdaf-4ade365e428c', 6, 2628);
INSERT INTO public.messages (consultation_id, id, "position", sender, sent_at, text, photo_size, jpeg, carried_from) VALUES ('3390059d-3d2c-476b-8cec-44403324c458', 'eb161793-67eb-4492-83c5-be471acde903', 1, 'owner', '2026-03-10 12:00:01.701+00', 'Message kept', NULL, NULL, NULL);
INSERT INTO public.messages (consultation_id, id, "position", sender, sent_at, text, photo_size, jpeg, carried_from) VALUES ('3390059d-3d2c-476b-8cec-44403324c458', '365b2ddc-f0f6-4114-a9b4-c28bd1f9c71c', 2, 'owner', '2026-03-10 12:00:01.888+00', NULL, '{"width": 1, "height": 1}', '\xffd8ffdb0043000a0a0a0a0a0a0b0c0c0b0f100e100f16141313141622181a181a182233202520202520332d372c292c372d5140383840515e4f4a4f5e716565718f888fbbbbfbffdb0043010a0a0a0a0a0a0b0c0c0b0f100e100f16141313141622181a181a182233202520202520332d372c292c372d5140383840515e4f4a4f5e716565718f888fbbbbfbffc20011080001000103012200021101031101ffc4001500010100000000000000000000000000000005ffc40014010100000000000000000000000000000005ffda000c03010002100310000001bc0e2bffc40014100100000000000000000000000000000000ffda00080101000105027fffc40014110100000000000000000000000000000000ffda0008010301013f017fffc40014110100000000000000000000000000000000ffda0008010201013f017fffc40014100100000000000000000000000000000000ffda0008010100063f027fffc40014100100000000000000000000000000000000ffda0008010100013f217fffda000c0301000200030000001003ffc40014110100000000000000000000000000000000ffda0008010301013f107fffc40014110100000000000000000000000000000000ffda0008010201013f107fffc40014100100000000000000000000000000000000ffda0008010100013f107fffd9', NULL);
INSERT INTO public.migrations (name) VALUES ('20270106_01_accounts.sql');
INSERT INTO public.migrations (name) VALUES ('20270106_02_records.sql');
INSERT INTO public.migrations (name) VALUES ('20270106_03_consultations.sql');
INSERT INTO public.migrations (name) VALUES ('20270106_04a_records.sql');
INSERT INTO public.migrations (name) VALUES ('20270106_04b_drop_whole_rows.sql');
INSERT INTO public.migrations (name) VALUES ('20270106_05_sign_ins.sql');
INSERT INTO public.migrations (name) VALUES ('20270106_06_operator.sql');
INSERT INTO public.migrations (name) VALUES ('20270106_07_call_endings.sql');
INSERT INTO public.migrations (name) VALUES ('20270106_08_messages.sql');
INSERT INTO public.migrations (name) VALUES ('20270106_09_carers.sql');
INSERT INTO public.pets (id, name, species, birth_date, estimated_age_years, age_estimated_on, created_at, owner_id) VALUES ('82244904-3163-43d0-9fb7-115802af406e', 'ミケ 🐈 kept', 'dog', '2012-02-29', NULL, NULL, '2026-03-10 08:00:00+00', '926f1ece-9c23-484f-bdaf-4ade365e428c');
INSERT INTO public.records (kind, key, owner_id, pet_id, version, edits) VALUES ('pets', '82244904-3163-43d0-9fb7-115802af406e', '926f1ece-9c23-484f-bdaf-4ade365e428c', '82244904-3163-43d0-9fb7-115802af406e', 1, '[{"device":"d5f36e703e28","count":1773129600000,"at":1773129600000,"by":"c35013c5-c645-4364-9be4-59907ff125cd","values":{"name":"ミケ 🐈 kept","species":"dog","birthDate":"2012-02-29","estimatedAgeYears":null,"ageEstimatedOn":null,"weightKg":4.5359237,"weighedOn":null,"carePlan":"Plan kept","createdAt":"2026-03-10T08:00:00.000Z"}}]');
INSERT INTO public.records (kind, key, owner_id, pet_id, version, edits) VALUES ('reminders', '71bf0342-0c8e-4998-935b-bdee73ab65c8', '926f1ece-9c23-484f-bdaf-4ade365e428c', '82244904-3163-43d0-9fb7-115802af406e', 2, '[{"device":"56b1b78ee932","count":1773129600000,"at":1773129600000,"by":"58dcddd9-1e23-429e-8398-c271f82b6889","values":{"type":"medication","title":"Insulin kept","regimen":[{"repeat":"weekly","weekdays":[0,6],"intervalDays":null,"intervalMonths":null,"minGapHours":null,"startDate":"2026-01-01","endDate":null,"doses":[{"slot":"1","amount":"2 units"}]}],"times":{"1":"08:00"}}}]');
INSERT INTO public.records (kind, key, owner_id, pet_id, version, edits) VALUES ('logs', '82244904-3163-43d0-9fb7-115802af406e/2026-03-10', '926f1ece-9c23-484f-bdaf-4ade365e428c', '82244904-3163-43d0-9fb7-115802af406e', 3, '[{"device":"a977f29d3db8","count":1773129600000,"at":1773129600000,"by":"c96ed2a3-9d39-43f2-829e-71a300b9731c","values":{"id":"8b3bb209-9e49-4b4a-ad8a-6b37e8d3e121","appetite":2,"mobility":3,"mood":4,"medsGiven":[["a977f29d3db8-1773129600000-0","Oil kept"]],"note":"Note kept"}}]');
INSERT INTO public.records (kind, key, owner_id, pet_id, version, edits) VALUES ('doses', '82244904-3163-43d0-9fb7-115802af406e/2026-03-10/a9c779ca-7dde-417e-a417-8de2a067a4a2', '926f1ece-9c23-484f-bdaf-4ade365e428c', '82244904-3163-43d0-9fb7-115802af406e', 4, '[{"device":"15fbc3f77739","count":1773129600000,"at":1773129600000,"by":"85940a20-62c5-49f3-8960-4b92f2706753","values":{"reminderId":"71bf0342-0c8e-4998-935b-bdee73ab65c8","slot":"1","status":"given","at":"2026-03-10T08:00:00.000Z","title":"Dose kept","amount":"2 units","time":"08:00"}}]');
INSERT INTO public.records (kind, key, owner_id, pet_id, version, edits) VALUES ('reminders', '95c42ff6-6503-4375-9032-29b69a8cf26a', '926f1ece-9c23-484f-bdaf-4ade365e428c', NULL, 5, NULL);
INSERT INTO public.records (kind, key, owner_id, pet_id, version, edits) VALUES ('profiles', '926f1ece-9c23-484f-bdaf-4ade365e428c', '926f1ece-9c23-484f-bdaf-4ade365e428c', NULL, 6, '[{"device":"server","count":1773144001330,"at":1773144001330,"by":"926f1ece-9c23-484f-bdaf-4ade365e428c","values":{"displayName":"Name kept"}}]');
INSERT INTO public.refresh_tokens (token_hash, sign_in_id, user_id, expires_at) VALUES ('SaKRKad61JCU0lVX18a27a5tRNRk2r5J9bqSl7TzDek', '72896b07-504b-4f4f-bcbf-5927caa1f0b0', '926f1ece-9c23-484f-bdaf-4ade365e428c', '2026-09-06 12:00:01.19+00');
INSERT INTO public.refresh_tokens (token_hash, sign_in_id, user_id, expires_at) VALUES ('WoiF2mpOhOo2tIl7pxOFvV2HzDUhAqdG20aRS_UwsGU', 'd54ce62f-e987-4c7b-8aff-a0f80ac5b8f2', 'ff4ac12a-de72-44fa-bd5f-dc44cbfb479d', '2026-09-06 12:00:01.213+00');
INSERT INTO public.refresh_tokens (token_hash, sign_in_id, user_id, expires_at) VALUES ('s8HJCAx9ixGwNB8VJN30R-5ah4DWgxsh0-hUmRU0jh0', '903085b2-27b0-4116-80aa-c2e5f4b9025b', '02fd3938-5ad9-4537-bf2b-75b092717a41', '2026-09-06 12:00:02.277+00');
INSERT INTO public.revocations (id, kind, subject) VALUES ('1549d849-b6b2-4d3b-9fc2-836a06b30c72', 'account-erased', '0MvUOJO7N_elu5qS-KXB2Rlg_KBZxZh3ly3BVJaZfig');
INSERT INTO public.service (id, is_production) VALUES ('a57a5414-fbcd-4485-86ce-17f175ffa156', false);
INSERT INTO public.sign_in_codes (email_hash, code_hash, tries_left, expires_at, retry_key_hash) VALUES ('B295hvL9qBf172GLnYqePT5lMN9BL_AQ-RQj9fguAHM', 'T0_wAxSeesy3oeK7ofrN8TRCnMbHKR4dN4CKqxeMnP0', 5, '2026-03-10 12:10:03.009+00', NULL);
INSERT INTO public.sign_in_counters (key_hash, count, expires_at) VALUES ('R6YTmmfbJsS81Ox7vHkbLQav3qFDzdVSEd0S1xgu-NE', 1, '2026-03-11 12:00:03.004+00');
INSERT INTO public.sign_in_counters (key_hash, count, expires_at) VALUES ('yuf5s5bcKnaa0efAPz8S8DPZkZnvQR5xwVDlx-ovttc', 1, '2026-03-10 12:10:03.005+00');
INSERT INTO public.sign_ins (id, user_id) VALUES ('72896b07-504b-4f4f-bcbf-5927caa1f0b0', '926f1ece-9c23-484f-bdaf-4ade365e428c');
INSERT INTO public.sign_ins (id, user_id) VALUES ('d54ce62f-e987-4c7b-8aff-a0f80ac5b8f2', 'ff4ac12a-de72-44fa-bd5f-dc44cbfb479d');
INSERT INTO public.sign_ins (id, user_id) VALUES ('903085b2-27b0-4116-80aa-c2e5f4b9025b', '02fd3938-5ad9-4537-bf2b-75b092717a41');
INSERT INTO public.sync_receipts (owner_id, series, count, version) VALUES ('926f1ece-9c23-484f-bdaf-4ade365e428c', '453733db-0f99-4e1e-b27b-bfda666c7ea7', 1, 5);
INSERT INTO public.users (id, email, role, display_name, created_at, blocked) VALUES ('a136a53d-02d5-4b5e-90aa-a9bd642f883a', 'vet@example.com', 'vet', 'Dr Sample', '2026-03-10 12:00:01.151+00', false);
INSERT INTO public.users (id, email, role, display_name, created_at, blocked) VALUES ('302f4062-c817-4b9c-af5b-a2a86e496d32', 'vet2@example.com', 'vet', 'Dr Example', '2026-03-10 12:00:01.167+00', false);
INSERT INTO public.users (id, email, role, display_name, created_at, blocked) VALUES ('ff4ac12a-de72-44fa-bd5f-dc44cbfb479d', 'vet-9b447de9-acad-4bff-aec2-f0ecf111a836@example.com', 'vet', 'Dr Test', '2026-03-10 12:00:01.2+00', false);
INSERT INTO public.users (id, email, role, display_name, created_at, blocked) VALUES ('926f1ece-9c23-484f-bdaf-4ade365e428c', 'owner-kept@example.com', 'owner', 'Name kept', '2026-03-10 12:00:01.177+00', false);
INSERT INTO public.users (id, email, role, display_name, created_at, blocked) VALUES ('02fd3938-5ad9-4537-bf2b-75b092717a41', 'vet-cc9931b5-5bbb-49c7-8d5e-284ef99fcc76@example.com', 'vet', 'Dr Test', '2026-03-10 12:00:02.261+00', false);
INSERT INTO public.vet_profiles (user_id, licence_number, licence_region, verified, available, last_seen_at) VALUES ('a136a53d-02d5-4b5e-90aa-a9bd642f883a', '0001', 'Local sample', true, false, NULL);
INSERT INTO public.vet_profiles (user_id, licence_number, licence_region, verified, available, last_seen_at) VALUES ('302f4062-c817-4b9c-af5b-a2a86e496d32', '0002', 'Local sample', true, false, NULL);
INSERT INTO public.vet_profiles (user_id, licence_number, licence_region, verified, available, last_seen_at) VALUES ('ff4ac12a-de72-44fa-bd5f-dc44cbfb479d', 'T-1', 'Test', true, true, '2026-03-10 12:00:01.461+00');
INSERT INTO public.vet_profiles (user_id, licence_number, licence_region, verified, available, last_seen_at) VALUES ('02fd3938-5ad9-4537-bf2b-75b092717a41', 'T-1', 'Test', true, true, '2026-03-10 12:00:02.402+00');
SELECT pg_catalog.setval('public.audit_events_id_seq', 4, true);
ALTER TABLE ONLY public.alert_choices
    ADD CONSTRAINT alert_choices_pkey PRIMARY KEY (household, sign_in_id);
ALTER TABLE ONLY public.audit_events
    ADD CONSTRAINT audit_events_consultation_id_key UNIQUE (consultation_id);
ALTER TABLE ONLY public.audit_events
    ADD CONSTRAINT audit_events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.carers
    ADD CONSTRAINT carers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.consultations
    ADD CONSTRAINT consultations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.device_tokens
    ADD CONSTRAINT device_tokens_pkey PRIMARY KEY (user_id, push_token);
ALTER TABLE ONLY public.erased_accounts
    ADD CONSTRAINT erased_accounts_pkey PRIMARY KEY (id_hash);
ALTER TABLE ONLY public.ledgers
    ADD CONSTRAINT ledgers_pkey PRIMARY KEY (owner_id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_consultation_id_position_key UNIQUE (consultation_id, "position");
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (consultation_id, id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.pets
    ADD CONSTRAINT pets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_pkey PRIMARY KEY (kind, key);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.revocations
    ADD CONSTRAINT revocations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.secrets
    ADD CONSTRAINT secrets_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.service
    ADD CONSTRAINT service_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email_hash, code_hash);
ALTER TABLE ONLY public.sign_in_counters
    ADD CONSTRAINT sign_in_counters_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sync_receipts
    ADD CONSTRAINT sync_receipts_pkey PRIMARY KEY (owner_id, series);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.vet_profiles
    ADD CONSTRAINT vet_profiles_pkey PRIMARY KEY (user_id);
CREATE INDEX alert_choices_by_sign_in ON public.alert_choices USING btree (sign_in_id);
CREATE INDEX audit_events_by_user ON public.audit_events USING btree (user_id);
CREATE INDEX carers_by_carer ON public.carers USING btree (carer_id);
CREATE INDEX carers_by_end ON public.carers USING btree (ends_at) WHERE (ended_at IS NULL);
CREATE INDEX carers_by_owner ON public.carers USING btree (owner_id);
CREATE INDEX consultations_by_caller ON public.consultations USING btree (caller_id, requested_at);
CREATE INDEX consultations_by_owner ON public.consultations USING btree (owner_id, requested_at);
CREATE INDEX consultations_by_vet ON public.consultations USING btree (vet_id, requested_at);
CREATE INDEX device_tokens_by_sign_in ON public.device_tokens USING btree (sign_in_id);
CREATE INDEX device_tokens_by_token ON public.device_tokens USING btree (push_token);
CREATE UNIQUE INDEX one_call_per_vet ON public.consultations USING btree (vet_id) WHERE (status = ANY (ARRAY['accepted'::text, 'active'::text]));
CREATE UNIQUE INDEX one_invitation_per_address ON public.carers USING btree (email, owner_id);
CREATE UNIQUE INDEX one_open_request_per_caller ON public.consultations USING btree (caller_id) WHERE (status = ANY (ARRAY['requested'::text, 'accepted'::text, 'active'::text]));
CREATE UNIQUE INDEX one_open_request_per_pet ON public.consultations USING btree (pet_id, owner_id) WHERE (status = ANY (ARRAY['requested'::text, 'accepted'::text, 'active'::text]));
CREATE UNIQUE INDEX one_service ON public.service USING btree ((true));
CREATE INDEX open_consultations ON public.consultations USING btree (status, requested_at) WHERE (status = ANY (ARRAY['requested'::text, 'accepted'::text, 'active'::text]));
CREATE INDEX pets_by_owner ON public.pets USING btree (owner_id);
CREATE INDEX records_by_version ON public.records USING btree (owner_id, version);
CREATE INDEX refresh_tokens_by_sign_in ON public.refresh_tokens USING btree (sign_in_id);
CREATE INDEX refresh_tokens_by_user ON public.refresh_tokens USING btree (user_id);
CREATE INDEX sign_ins_by_user ON public.sign_ins USING btree (user_id);
CREATE INDEX undated_records ON public.records USING btree (owner_id, kind) WHERE (strpos(key, '/'::text) = 0);
CREATE TRIGGER audit_vet AFTER INSERT OR DELETE ON public.vet_profiles FOR EACH ROW EXECUTE FUNCTION public.audit_vet();
CREATE TRIGGER audit_vet_change AFTER UPDATE OF verified, licence_number, licence_region ON public.vet_profiles FOR EACH ROW WHEN (((old.verified <> new.verified) OR (old.licence_number <> new.licence_number) OR (old.licence_region <> new.licence_region))) EXECUTE FUNCTION public.audit_vet();
CREATE TRIGGER audit_vet_name AFTER UPDATE OF display_name, email ON public.users FOR EACH ROW WHEN (((new.role = 'vet'::text) AND ((old.display_name <> new.display_name) OR (old.email <> new.email)))) EXECUTE FUNCTION public.audit_vet_name();
CREATE TRIGGER finished_stays_finished BEFORE UPDATE OF status ON public.consultations FOR EACH ROW WHEN (((old.status <> ALL (ARRAY['requested'::text, 'accepted'::text, 'active'::text])) AND (new.status <> old.status))) EXECUTE FUNCTION public.refuse_reopening();
CREATE TRIGGER revoke_account AFTER DELETE ON public.users FOR EACH ROW EXECUTE FUNCTION public.record_revocation('account-erased', 'id');
CREATE TRIGGER revoke_care AFTER UPDATE ON public.carers FOR EACH ROW WHEN (((old.ended_at IS NULL) AND ((new.ended_at IS NOT NULL) OR (new.ends_at < COALESCE(old.ends_at, 'infinity'::timestamp with time zone))))) EXECUTE FUNCTION public.record_revocation('carer-removed', 'id');
CREATE TRIGGER revoke_licence AFTER UPDATE OF verified ON public.vet_profiles FOR EACH ROW WHEN ((old.verified AND (NOT new.verified))) EXECUTE FUNCTION public.record_revocation('vet-withdrawn', 'user_id');
CREATE TRIGGER revoke_profile AFTER DELETE ON public.vet_profiles FOR EACH ROW EXECUTE FUNCTION public.record_revocation('vet-withdrawn', 'user_id');
CREATE TRIGGER revoke_sign_in AFTER UPDATE OF blocked ON public.users FOR EACH ROW WHEN ((new.blocked AND (NOT old.blocked))) EXECUTE FUNCTION public.record_revocation('account-blocked', 'id');
ALTER TABLE ONLY public.alert_choices
    ADD CONSTRAINT alert_choices_sign_in_id_fkey FOREIGN KEY (sign_in_id) REFERENCES public.sign_ins(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.audit_events
    ADD CONSTRAINT audit_events_consultation_id_fkey FOREIGN KEY (consultation_id) REFERENCES public.consultations(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.audit_events
    ADD CONSTRAINT audit_events_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.carers
    ADD CONSTRAINT carers_carer_id_fkey FOREIGN KEY (carer_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.carers
    ADD CONSTRAINT carers_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.consultations
    ADD CONSTRAINT consultations_caller_id_fkey FOREIGN KEY (caller_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.consultations
    ADD CONSTRAINT consultations_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.consultations
    ADD CONSTRAINT consultations_vet_id_fkey FOREIGN KEY (vet_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.device_tokens
    ADD CONSTRAINT device_tokens_sign_in_id_fkey FOREIGN KEY (sign_in_id) REFERENCES public.sign_ins(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.device_tokens
    ADD CONSTRAINT device_tokens_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.ledgers
    ADD CONSTRAINT ledgers_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_consultation_id_fkey FOREIGN KEY (consultation_id) REFERENCES public.consultations(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.pets
    ADD CONSTRAINT pets_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.ledgers(owner_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.ledgers(owner_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_sign_in_id_fkey FOREIGN KEY (sign_in_id) REFERENCES public.sign_ins(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_receipts
    ADD CONSTRAINT sync_receipts_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.ledgers(owner_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.vet_profiles
    ADD CONSTRAINT vet_profiles_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
