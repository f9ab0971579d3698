create type trainer_link_state as enum ('invited', 'active', 'ended');

-- An invite and the link that it becomes are one row, so one code admits one client.
create table trainer_links (
    id uuid primary key default gen_random_uuid(),
    trainer_id uuid not null references users on delete cascade,
    client_id uuid references users on delete cascade,
    invite_code text not null,
    state trainer_link_state not null default 'invited',
    created_at timestamptz not null default now(),
    invite_expires_at timestamptz not null default now() + interval '7 days',
    joined_at timestamptz,
    ended_at timestamptz,
    constraint trainer_links_invite_code_unique unique (invite_code),
    constraint trainer_links_invite_code_format check (invite_code ~ '^[A-Z0-9]{8}$'),
    constraint trainer_links_distinct_users check (trainer_id <> client_id),
    constraint trainer_links_state_matches_columns check (
        case state
            when 'invited' then num_nonnulls(client_id, joined_at, ended_at) = 0
            when 'active' then num_nulls(client_id, joined_at) = 0 and ended_at is null
            when 'ended' then ended_at is not null
        end
    )
);

create unique index trainer_links_one_active_trainer on trainer_links (client_id)
    where state = 'active';
create index trainer_links_by_trainer on trainer_links (trainer_id, state, client_id);
create index trainer_links_by_client on trainer_links (client_id);

create function is_open_invite(link trainer_links) returns boolean
language sql stable parallel safe
return link.state = 'invited' and link.invite_expires_at > now();

-- Wrong invite codes, counted here so that the hourly limit holds across replicas.
create table failed_invite_attempts (
    id bigint primary key generated always as identity,
    user_id uuid not null references users on delete cascade,
    attempted_at timestamptz not null default now()
);

create index failed_invite_attempts_by_user on failed_invite_attempts (user_id, attempted_at);

-- The trainer's last edit of each assigned workout, by which a losing copy is recognized as theirs.
create table assignment_edits (
    workout_id uuid primary key references sync_records on delete cascade,
    trainer_id uuid not null references users on delete cascade,
    client_id uuid not null references users on delete cascade,
    updated_at timestamptz not null
);

create index assignment_edits_by_trainer on assignment_edits (trainer_id);
create index assignment_edits_by_client on assignment_edits (client_id);

create table session_feedback (
    id uuid primary key,
    session_id uuid not null references sessions on delete cascade,
    trainer_id uuid not null references users on delete cascade,
    body text not null,
    created_at timestamptz not null default now()
);

create index session_feedback_by_session on session_feedback (session_id, created_at);
create index session_feedback_by_trainer on session_feedback (trainer_id);
