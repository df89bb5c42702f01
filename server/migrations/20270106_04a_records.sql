-- Records of every kind move to one table, as edits. `src/db/data-steps.ts` copies them before the next file runs.

create table records (
  kind text collate "C" not null,
  key text collate "C" not null,
  owner_id uuid not null references ledgers on delete cascade,
  pet_id uuid,
  version bigint not null,
  -- JSON, kept as text because it is sent on as it is. Null after a final deletion.
  edits text,
  primary key (kind, key)
);
create index records_by_version on records (owner_id, version);
-- The key of a record that is read by day starts with its pet and date, and holds a slash. This finds the others.
create index undated_records on records (owner_id, kind) where strpos(key, '/') = 0;

-- How many replies each device has had. After a restore the count is lower than the device's own.
create table sync_receipts (
  owner_id uuid not null references ledgers on delete cascade,
  series uuid not null,
  count bigint not null,
  version bigint not null,
  primary key (owner_id, series)
);

alter table ledgers drop column row_count, add column bytes bigint not null default 0;
