-- Why a consultation ended, beside its status.

alter table consultations
  add column end_reason text,
  add column media_connected boolean not null default false;

-- Earlier calls did not record whether media flowed, so one that both sides joined counts as connected.
update consultations set
  media_connected = started_at is not null,
  end_reason = case
    when status = 'cancelled' then 'cancelled'
    when status = 'expired' then 'unanswered'
    when status in ('ended', 'failed') and started_at is null then 'not-connected'
    when status = 'failed' then 'connection-lost'
    when status = 'ended' then 'hung-up'
  end;

-- Apps now connect before Accept through the socket, so no offer waits here. Mute and camera are kept for Rejoin.
alter table consultations
  drop column parked_offer,
  drop column offer_round,
  add column owner_choices jsonb,
  add column vet_choices jsonb;
