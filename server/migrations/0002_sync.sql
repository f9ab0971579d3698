-- Every write to a user's records locks and increments this row, so versions commit in order and a
-- pull cursor skips nothing.
create table sync_counters (
    owner_id uuid primary key references users on delete cascade,
    version bigint not null default 0
);

-- The authoritative copy of each exercise, workout, session, body entry and post, tombstones
-- included.
create table sync_records (
    id uuid primary key,
    owner_id uuid not null references users on delete cascade,
    version bigint not null,
    -- The version of the last edit. A refresh of server-set fields increments only version.
    content_version bigint not null,
    -- The device whose edit the document is. Null if the server made or merged it.
    writer_device_id uuid,
    -- The version of the last edit of another writer that the document is based on, or 0.
    inherited_version bigint not null default 0,
    -- Set by a moderator. A post or workout that is deleted and then restored takes it from here.
    removed_at timestamptz,
    document jsonb not null,
    byte_count integer not null generated always as (octet_length(document::text)) stored
);

create index sync_records_by_version on sync_records (owner_id, version);

-- The last accepted mutation of each device and record, which identifies replays.
create table sync_mutations (
    record_id uuid references sync_records on delete cascade,
    device_id uuid,
    last_mutation_id bigint not null,
    primary key (record_id, device_id)
);

create table sync_conflicts (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    version bigint not null,
    document jsonb not null,
    byte_count integer not null generated always as (octet_length(document::text)) stored,
    media_ids uuid[] not null,
    resolved boolean not null default false,
    created_at timestamptz not null default now()
);

create index sync_conflicts_by_version on sync_conflicts (owner_id, version);
