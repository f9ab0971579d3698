-- These tables, and posts, are projections of sync_records: the columns that queries filter and
-- sort by, written in the same transaction as the document. A deleted record has no row here.

-- Ordered from strictest to widest.
create type visibility as enum ('private', 'followers', 'public');

create type muscle_group as enum (
    'chest', 'back', 'lower_back', 'traps', 'shoulders', 'biceps', 'triceps', 'forearms', 'core',
    'glutes', 'quadriceps', 'hamstrings', 'adductors', 'calves', 'neck', 'full_body', 'cardio'
);

create type equipment as enum (
    'barbell', 'dumbbell', 'kettlebell', 'machine', 'smith_machine', 'cable', 'band', 'bodyweight',
    'other'
);

create type measurement_type as enum (
    'weight_reps', 'bodyweight_reps', 'assisted_reps', 'duration', 'distance_duration'
);

create table exercises (
    id uuid primary key,
    -- Null for a catalogue exercise, which has no sync record.
    owner_id uuid references users on delete cascade,
    name text not null,
    normalized_name text generated always as (nullif(normalize_name(name), '')) stored,
    muscle_group muscle_group not null,
    secondary_muscles muscle_group[] not null,
    equipment equipment not null,
    measurement_type measurement_type not null,
    media_ids uuid[] not null,
    source_exercise_id uuid
);

create index exercises_by_owner on exercises (owner_id, normalized_name);

create table workouts (
    id uuid primary key references sync_records on delete cascade,
    owner_id uuid not null references users on delete cascade,
    title text not null,
    visibility visibility not null,
    exercise_ids uuid[] not null,
    exercise_count integer not null generated always as (cardinality(exercise_ids)) stored,
    set_count integer not null,
    muscle_groups muscle_group[] not null,
    scheduled_weekdays integer[] not null,
    -- The last change of scheduled_weekdays. A day before it cannot have been missed.
    schedule_updated_at timestamptz not null,
    search_vector tsvector not null,
    save_count integer not null default 0,
    -- Not foreign keys, because a copy survives its source.
    source_workout_id uuid,
    source_post_id uuid,
    source_id uuid generated always as (coalesce(source_workout_id, source_post_id)) stored,
    source_author_handle text,
    assigned_by_id uuid references users on delete set null,
    assigned_by_name text,
    created_at timestamptz not null,
    -- Set by a moderator. A removed workout is visible to its owner only.
    removed_at timestamptz,
    constraint workouts_one_source check (num_nonnulls(source_workout_id, source_post_id) <= 1)
);

create index workouts_by_owner on workouts (owner_id, created_at desc, id desc);
create index workouts_by_source on workouts (owner_id, source_id) where source_id is not null;
create index workouts_by_trainer on workouts (assigned_by_id, owner_id)
    where assigned_by_id is not null;
create index workouts_by_save_count on workouts (save_count desc, id desc)
    where visibility = 'public';
create index workouts_search on workouts using gin (search_vector) where visibility = 'public';

create function update_save_count() returns trigger language plpgsql as $$
begin
    -- A source that was deleted and restored counts from 0, although older copies remain.
    update workouts
    set save_count = greatest(save_count + case tg_op when 'INSERT' then 1 else -1 end, 0)
    where id = coalesce(new.source_workout_id, old.source_workout_id);
    return null;
end
$$;

create trigger workouts_update_save_count after insert or delete on workouts
    for each row execute function update_save_count();

-- The viewer's copy of a workout, or of a session post that links to none.
create function saved_copy(viewer_id uuid, workout_or_post_id uuid) returns table (id uuid)
language sql stable parallel safe as $$
    select id from workouts where owner_id = viewer_id and source_id = workout_or_post_id limit 1
$$;

create table sessions (
    id uuid primary key references sync_records on delete cascade,
    user_id uuid not null references users on delete cascade,
    -- Not a foreign key, because a session never depends on its workout.
    workout_id uuid,
    exercise_ids uuid[] not null,
    personal_best_count integer not null,
    started_at timestamptz not null,
    utc_offset_minutes integer not null
);

create index sessions_by_user on sessions (user_id, started_at desc, id desc);

create table body_entries (
    id uuid primary key references sync_records on delete cascade,
    user_id uuid not null references users on delete cascade,
    date date not null,
    weight_kg double precision,
    photo_media_id uuid,
    shared boolean not null
);

create index body_entries_by_user on body_entries (user_id, date);
