-- One row for each distinct exercise of a session, so that the latest sessions of an exercise are
-- found without reading the user's whole history.
create table session_exercises (
    session_id uuid,
    exercise_id uuid,
    user_id uuid not null,
    started_at timestamptz not null,
    primary key (session_id, exercise_id)
);

create function replace_session_exercises() returns trigger language plpgsql as $$
begin
    delete from session_exercises where session_id = new.id;
    insert into session_exercises
    select distinct new.id, unnest(new.exercise_ids), new.user_id, new.started_at;
    return null;
end
$$;

create trigger sessions_replace_exercises after insert or update on sessions
    for each row execute function replace_session_exercises();

insert into session_exercises
select distinct id, unnest(exercise_ids), user_id, started_at from sessions;

-- Added after the rows, so that PostgreSQL checks them with one join.
alter table session_exercises add foreign key (session_id) references sessions on delete cascade;

create index session_exercises_by_user
    on session_exercises (user_id, exercise_id, started_at desc, session_id desc);
