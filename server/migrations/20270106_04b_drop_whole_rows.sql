-- Every row is now in `records`. `pets` keeps a copy of what consultations show of each.

drop table reminders, health_logs, dose_records, tombstones;

alter table pets
  drop column breed, drop column weight_kg, drop column conditions, drop column care_plan,
  drop column updated_at, drop column version, drop column clamped_stamps;
create index pets_by_owner on pets (owner_id);

update ledgers set bytes = (
  select coalesce(sum(200 + coalesce(octet_length(edits), 0)), 0) from records where records.owner_id = ledgers.owner_id
);
