CREATE FUNCTION public.refuse_reopening() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  raise exception 'a finished consultation cannot change status' using errcode = 'check_violation';
end
$$;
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
    parked_offer jsonb,
    offer_round bigint,
    owner_seat text,
    vet_seat text,
    owner_seen_at timestamp with time zone,
    vet_seen_at timestamp with time zone,
    CONSTRAINT consultations_mode_check CHECK ((mode = ANY (ARRAY['voice'::text, 'video'::text]))),
    CONSTRAINT consultations_status_check CHECK ((status = ANY (ARRAY['requested'::text, 'accepted'::text, 'active'::text, 'ended'::text, 'cancelled'::text, 'expired'::text, 'failed'::text])))
);
CREATE TABLE public.device_tokens (
    user_id uuid NOT NULL,
    push_token text NOT NULL,
    platform text NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT device_tokens_platform_check CHECK ((platform = ANY (ARRAY['ios'::text, 'android'::text, 'web'::text])))
);
CREATE TABLE public.dose_records (
    reminder_id uuid NOT NULL,
    pet_id uuid NOT NULL,
    date date NOT NULL,
    status text NOT NULL,
    at timestamp with time zone,
    label text NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    owner_id uuid NOT NULL,
    version bigint NOT NULL,
    clamped_stamps text[],
    CONSTRAINT dose_records_status_check CHECK ((status = ANY (ARRAY['given'::text, 'skipped'::text, 'unrecorded'::text])))
);
CREATE TABLE public.erased_accounts (
    id_hash text NOT NULL
);
CREATE TABLE public.health_logs (
    id uuid NOT NULL,
    pet_id uuid NOT NULL,
    date date NOT NULL,
    appetite smallint NOT NULL,
    mobility smallint NOT NULL,
    mood smallint NOT NULL,
    meds_given jsonb NOT NULL,
    weight_kg double precision,
    note text,
    updated_at timestamp with time zone NOT NULL,
    owner_id uuid NOT NULL,
    version bigint NOT NULL,
    clamped_stamps text[],
    CONSTRAINT health_logs_appetite_check CHECK (((appetite >= 1) AND (appetite <= 5))),
    CONSTRAINT health_logs_mobility_check CHECK (((mobility >= 1) AND (mobility <= 5))),
    CONSTRAINT health_logs_mood_check CHECK (((mood >= 1) AND (mood <= 5)))
);
CREATE TABLE public.ledgers (
    owner_id uuid NOT NULL,
    version bigint DEFAULT 0 NOT NULL,
    row_count integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.migrations (
    name text NOT NULL
);
CREATE TABLE public.pets (
    id uuid NOT NULL,
    name text NOT NULL,
    species text NOT NULL,
    breed text,
    birth_date date,
    estimated_age_years double precision,
    age_estimated_on date,
    weight_kg double precision,
    conditions text,
    care_plan text,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    owner_id uuid NOT NULL,
    version bigint NOT NULL,
    clamped_stamps text[],
    CONSTRAINT pets_species_check CHECK ((species = ANY (ARRAY['dog'::text, 'cat'::text, 'other'::text])))
);
CREATE TABLE public.refresh_tokens (
    token_hash text NOT NULL,
    sign_in_id uuid NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.reminders (
    id uuid NOT NULL,
    pet_id uuid NOT NULL,
    type text NOT NULL,
    title text NOT NULL,
    dose text,
    "time" text NOT NULL,
    repeat text NOT NULL,
    weekdays integer[],
    interval_days integer,
    start_date date NOT NULL,
    end_date date,
    time_zone text,
    lead_minutes integer,
    enabled boolean NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    owner_id uuid NOT NULL,
    version bigint NOT NULL,
    clamped_stamps text[],
    CONSTRAINT reminders_repeat_check CHECK ((repeat = ANY (ARRAY['once'::text, 'daily'::text, 'weekly'::text, 'everyN'::text]))),
    CONSTRAINT reminders_type_check CHECK ((type = ANY (ARRAY['medication'::text, 'treatment'::text, 'appointment'::text])))
);
CREATE TABLE public.secrets (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email_hash text NOT NULL,
    code_hash text NOT NULL,
    tries_left integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_counters (
    key_hash text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.tombstones (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    kind text NOT NULL,
    version bigint NOT NULL,
    CONSTRAINT tombstones_kind_check CHECK ((kind = ANY (ARRAY['pets'::text, 'reminders'::text])))
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    role text NOT NULL,
    display_name text DEFAULT ''::text NOT NULL,
    created_at timestamp with time zone NOT NULL,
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
INSERT INTO public.consultations (id, pet_id, owner_id, vet_id, mode, reason, status, room_name, time_zone, requested_at, accepted_at, started_at, ended_at, deadline_at, vet_note, follow_up, noted_at, parked_offer, offer_round, owner_seat, vet_seat, owner_seen_at, vet_seen_at) VALUES ('24890cb4-af74-48c8-ad43-4a7418f90de4', '50c90b8c-bb6b-40e5-a2f0-f471ac659525', 'd83d3c34-f263-4cb0-8491-f916cf905a94', '0c92f157-8be2-402d-a151-979d9ec598da', 'video', 'Reason kept', 'ended', 'room-24890cb4-af74-48c8-ad43-4a7418f90de4', NULL, '2026-03-10 12:00:00.835+00', '2026-03-10 12:00:00.851+00', NULL, '2026-03-10 12:00:00.866+00', NULL, 'Summary kept', 'Follow-up kept', '2026-03-10 12:00:00.893+00', NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.consultations (id, pet_id, owner_id, vet_id, mode, reason, status, room_name, time_zone, requested_at, accepted_at, started_at, ended_at, deadline_at, vet_note, follow_up, noted_at, parked_offer, offer_round, owner_seat, vet_seat, owner_seen_at, vet_seen_at) VALUES ('b4dd5e5d-9dab-4490-bc6a-c159c0992c19', NULL, NULL, 'ecfd7145-e034-406a-ba8d-53a3a6a4bdb6', 'video', NULL, 'ended', 'room-b4dd5e5d-9dab-4490-bc6a-c159c0992c19', NULL, '2026-03-10 12:00:01.007+00', '2026-03-10 12:00:01.019+00', NULL, '2026-03-10 12:00:01.032+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.device_tokens (user_id, push_token, platform, updated_at) VALUES ('d83d3c34-f263-4cb0-8491-f916cf905a94', 'push-kept', 'ios', '2026-03-10 12:00:00.815+00');
INSERT INTO public.dose_records (reminder_id, pet_id, date, status, at, label, updated_at, owner_id, version, clamped_stamps) VALUES ('098c3d9e-1a25-4844-a098-fcb73859681f', '50c90b8c-bb6b-40e5-a2f0-f471ac659525', '2026-03-10', 'given', '2026-03-10 08:00:00+00', 'Dose kept', '2026-03-10 08:00:00+00', 'd83d3c34-f263-4cb0-8491-f916cf905a94', 1773144000750005, NULL);
INSERT INTO public.erased_accounts (id_hash) VALUES ('KRoPDYrMd56wOD0vqw6-6tp0jGR3HvVNUe5kamKB1EA');
INSERT INTO public.health_logs (id, pet_id, date, appetite, mobility, mood, meds_given, weight_kg, note, updated_at, owner_id, version, clamped_stamps) VALUES ('e09b5b7e-aabf-4997-ac3e-d3750eaeb283', '50c90b8c-bb6b-40e5-a2f0-f471ac659525', '2026-03-10', 2, 3, 4, '["Oil kept"]', NULL, 'Note kept', '2026-03-10 08:00:00+00', 'd83d3c34-f263-4cb0-8491-f916cf905a94', 1773144000750004, NULL);
INSERT INTO public.ledgers (owner_id, version, row_count) VALUES ('d83d3c34-f263-4cb0-8491-f916cf905a94', 1773144000750005, 5);
INSERT INTO public.migrations (name) VALUES ('20270106_01_accounts.sql');
INSERT INTO public.migrations (name) VALUES ('20270106_02_records.sql');
INSERT INTO public.migrations (name) VALUES ('20270106_03_consultations.sql');
INSERT INTO public.pets (id, name, species, breed, birth_date, estimated_age_years, age_estimated_on, weight_kg, conditions, care_plan, created_at, updated_at, owner_id, version, clamped_stamps) VALUES ('50c90b8c-bb6b-40e5-a2f0-f471ac659525', 'ミケ 🐈 kept', 'dog', NULL, '2012-02-29', NULL, NULL, 4.5359237, NULL, 'Plan kept', '2026-03-10 08:00:00+00', '2026-03-10 08:00:00+00', 'd83d3c34-f263-4cb0-8491-f916cf905a94', 1773144000750002, NULL);
INSERT INTO public.refresh_tokens (token_hash, sign_in_id, user_id, expires_at) VALUES ('HQDBKhyqrK3CFQZIlu86FjaaD0K-kjTcJZua10TtePo', '7130686d-69d0-417a-b359-c527fb06f74b', 'd83d3c34-f263-4cb0-8491-f916cf905a94', '2026-09-06 12:00:00.703+00');
INSERT INTO public.refresh_tokens (token_hash, sign_in_id, user_id, expires_at) VALUES ('dTl7dgslu0oj08muq0euhVWT-uBnEoz3L3D5HFzOwz0', '918a837d-8c05-48a1-912e-3f139faea599', '0c92f157-8be2-402d-a151-979d9ec598da', '2026-09-06 12:00:00.725+00');
INSERT INTO public.refresh_tokens (token_hash, sign_in_id, user_id, expires_at) VALUES ('VtZYCrbp2GkanBZxQ-LjR1PZN1Lf2yRVWOdOb_tS-mU', '8bf2283c-32c1-4993-a1d8-70ace7431f35', 'ecfd7145-e034-406a-ba8d-53a3a6a4bdb6', '2026-09-06 12:00:00.925+00');
INSERT INTO public.reminders (id, pet_id, type, title, dose, "time", repeat, weekdays, interval_days, start_date, end_date, time_zone, lead_minutes, enabled, updated_at, owner_id, version, clamped_stamps) VALUES ('098c3d9e-1a25-4844-a098-fcb73859681f', '50c90b8c-bb6b-40e5-a2f0-f471ac659525', 'medication', 'Insulin kept', '2 units', '08:00', 'weekly', '{0,6}', NULL, '2026-01-01', NULL, NULL, NULL, true, '2026-03-10 08:00:00+00', 'd83d3c34-f263-4cb0-8491-f916cf905a94', 1773144000750003, NULL);
INSERT INTO public.sign_in_codes (email_hash, code_hash, tries_left, expires_at) VALUES ('B295hvL9qBf172GLnYqePT5lMN9BL_AQ-RQj9fguAHM', 'T0_wAxSeesy3oeK7ofrN8TRCnMbHKR4dN4CKqxeMnP0', 5, '2026-03-10 12:10:01.073+00');
INSERT INTO public.sign_in_counters (key_hash, count, expires_at) VALUES ('yuf5s5bcKnaa0efAPz8S8DPZkZnvQR5xwVDlx-ovttc', 1, '2026-03-10 12:10:01.07+00');
INSERT INTO public.tombstones (owner_id, id, kind, version) VALUES ('d83d3c34-f263-4cb0-8491-f916cf905a94', '26fef28d-c7c6-4ba3-a362-93135539a456', 'reminders', 1773144000750001);
INSERT INTO public.users (id, email, role, display_name, created_at) VALUES ('1d335269-2a37-4488-aa3a-451373c42bfc', 'vet@example.com', 'vet', 'Dr Sample', '2026-03-10 12:00:00.632+00');
INSERT INTO public.users (id, email, role, display_name, created_at) VALUES ('a4f65c85-b1af-4e1f-b9f3-c28b71a7062d', 'vet2@example.com', 'vet', 'Dr Example', '2026-03-10 12:00:00.672+00');
INSERT INTO public.users (id, email, role, display_name, created_at) VALUES ('0c92f157-8be2-402d-a151-979d9ec598da', 'vet-20ae8bc0-fb68-46c8-bb15-f30a8b7f5a04@example.com', 'vet', 'Dr Test', '2026-03-10 12:00:00.706+00');
INSERT INTO public.users (id, email, role, display_name, created_at) VALUES ('d83d3c34-f263-4cb0-8491-f916cf905a94', 'owner-kept@example.com', 'owner', 'Name kept', '2026-03-10 12:00:00.69+00');
INSERT INTO public.users (id, email, role, display_name, created_at) VALUES ('ecfd7145-e034-406a-ba8d-53a3a6a4bdb6', 'vet-6d4d93a9-9639-47eb-b0a2-56c1faf3dfec@example.com', 'vet', 'Dr Test', '2026-03-10 12:00:00.91+00');
INSERT INTO public.vet_profiles (user_id, licence_number, licence_region, verified, available, last_seen_at) VALUES ('1d335269-2a37-4488-aa3a-451373c42bfc', '0001', 'Local sample', true, false, NULL);
INSERT INTO public.vet_profiles (user_id, licence_number, licence_region, verified, available, last_seen_at) VALUES ('a4f65c85-b1af-4e1f-b9f3-c28b71a7062d', '0002', 'Local sample', true, false, NULL);
INSERT INTO public.vet_profiles (user_id, licence_number, licence_region, verified, available, last_seen_at) VALUES ('0c92f157-8be2-402d-a151-979d9ec598da', 'T-1', 'Test', true, true, '2026-03-10 12:00:00.826+00');
INSERT INTO public.vet_profiles (user_id, licence_number, licence_region, verified, available, last_seen_at) VALUES ('ecfd7145-e034-406a-ba8d-53a3a6a4bdb6', 'T-1', 'Test', true, true, '2026-03-10 12:00:00.999+00');
ALTER TABLE ONLY public.consultations
    ADD CONSTRAINT consultations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.device_tokens
    ADD CONSTRAINT device_tokens_pkey PRIMARY KEY (user_id, push_token);
ALTER TABLE ONLY public.dose_records
    ADD CONSTRAINT dose_records_pkey PRIMARY KEY (owner_id, reminder_id, date);
ALTER TABLE ONLY public.erased_accounts
    ADD CONSTRAINT erased_accounts_pkey PRIMARY KEY (id_hash);
ALTER TABLE ONLY public.health_logs
    ADD CONSTRAINT health_logs_pkey PRIMARY KEY (pet_id, date);
ALTER TABLE ONLY public.ledgers
    ADD CONSTRAINT ledgers_pkey PRIMARY KEY (owner_id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.pets
    ADD CONSTRAINT pets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.reminders
    ADD CONSTRAINT reminders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.secrets
    ADD CONSTRAINT secrets_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email_hash);
ALTER TABLE ONLY public.sign_in_counters
    ADD CONSTRAINT sign_in_counters_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT tombstones_pkey PRIMARY KEY (owner_id, id, kind);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.vet_profiles
    ADD CONSTRAINT vet_profiles_pkey PRIMARY KEY (user_id);
CREATE INDEX consultations_by_owner ON public.consultations USING btree (owner_id, requested_at);
CREATE INDEX consultations_by_vet ON public.consultations USING btree (vet_id, requested_at);
CREATE INDEX device_tokens_by_token ON public.device_tokens USING btree (push_token);
CREATE INDEX dose_records_by_pet ON public.dose_records USING btree (pet_id, date);
CREATE INDEX dose_records_by_version ON public.dose_records USING btree (owner_id, version);
CREATE INDEX health_logs_by_version ON public.health_logs USING btree (owner_id, version);
CREATE UNIQUE INDEX one_call_per_vet ON public.consultations USING btree (vet_id) WHERE (status = ANY (ARRAY['accepted'::text, 'active'::text]));
CREATE UNIQUE INDEX one_open_request_per_owner ON public.consultations USING btree (owner_id) WHERE (status = ANY (ARRAY['requested'::text, 'accepted'::text, 'active'::text]));
CREATE INDEX open_consultations ON public.consultations USING btree (status, requested_at) WHERE (status = ANY (ARRAY['requested'::text, 'accepted'::text, 'active'::text]));
CREATE INDEX pets_by_version ON public.pets USING btree (owner_id, version);
CREATE INDEX refresh_tokens_by_sign_in ON public.refresh_tokens USING btree (sign_in_id);
CREATE INDEX refresh_tokens_by_user ON public.refresh_tokens USING btree (user_id);
CREATE INDEX reminders_by_pet ON public.reminders USING btree (pet_id);
CREATE INDEX reminders_by_version ON public.reminders USING btree (owner_id, version);
CREATE INDEX tombstones_by_version ON public.tombstones USING btree (owner_id, version);
CREATE TRIGGER finished_stays_finished BEFORE UPDATE OF status ON public.consultations FOR EACH ROW WHEN (((old.status <> ALL (ARRAY['requested'::text, 'accepted'::text, 'active'::text])) AND (new.status <> old.status))) EXECUTE FUNCTION public.refuse_reopening();
ALTER TABLE ONLY public.consultations
    ADD CONSTRAINT consultations_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.consultations
    ADD CONSTRAINT consultations_vet_id_fkey FOREIGN KEY (vet_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.device_tokens
    ADD CONSTRAINT device_tokens_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.dose_records
    ADD CONSTRAINT dose_records_pet_id_fkey FOREIGN KEY (pet_id) REFERENCES public.pets(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.health_logs
    ADD CONSTRAINT health_logs_pet_id_fkey FOREIGN KEY (pet_id) REFERENCES public.pets(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.ledgers
    ADD CONSTRAINT ledgers_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.pets
    ADD CONSTRAINT pets_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.ledgers(owner_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reminders
    ADD CONSTRAINT reminders_pet_id_fkey FOREIGN KEY (pet_id) REFERENCES public.pets(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT tombstones_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.ledgers(owner_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.vet_profiles
    ADD CONSTRAINT vet_profiles_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
