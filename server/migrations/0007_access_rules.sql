-- Every access rule. A query that returns another user's data selects from one of these functions
-- instead of the table. Each is a single stable, non-strict SELECT that returns a set, which is
-- what PostgreSQL requires to inline it and use the caller's indexes.

create function active_clients(viewer_id uuid) returns table (id uuid)
language sql stable parallel safe as $$
    select client_id from trainer_links where trainer_id = viewer_id and state = 'active'
$$;

-- Excludes users who have no handle, are suspended or deleted, or are blocked in either direction.
-- The NOT IN is uncorrelated, so the viewer's blocks are read once and not for each user.
create function visible_users(viewer_id uuid) returns setof users
language sql stable parallel safe as $$
    select * from users profile
    where profile.is_active
        and profile.id not in (
            select blocked_id from blocks where blocker_id = viewer_id
            union all
            select blocker_id from blocks where blocked_id = viewer_id
        )
$$;

-- The users whose followers-only content the viewer may read, unless visible_users excludes them.
create function followers_content_owners(viewer_id uuid) returns table (id uuid)
language sql stable parallel safe as $$
    select viewer_id
    union all
    select followee_id from follows where follower_id = viewer_id
    union all
    select id from active_clients(viewer_id)
$$;

-- The users whose sessions and body weight the viewer may read without a post.
create function training_log_owners(viewer_id uuid) returns table (id uuid)
language sql stable parallel safe as $$
    select viewer_id
    union all
    select id from active_clients(viewer_id) join visible_users(viewer_id) using (id)
$$;

-- The workouts of other users that the viewer may read and write as their trainer.
create function assigned_workouts(viewer_id uuid) returns setof workouts
language sql stable parallel safe as $$
    select * from workouts
    where assigned_by_id = viewer_id and owner_id in (select id from training_log_owners(viewer_id))
$$;

create function visible_workouts(viewer_id uuid) returns setof workouts
language sql stable parallel safe as $$
    select * from workouts workout
    where exists (select from visible_users(viewer_id) where id = workout.owner_id)
        and (workout.owner_id = viewer_id or workout.removed_at is null and (
            workout.visibility = 'public'
            or workout.visibility = 'followers' and exists (
                select from followers_content_owners(viewer_id) where id = workout.owner_id
            )
            or exists (select from assigned_workouts(viewer_id) where id = workout.id)
        ))
$$;

-- The workouts that Explore covers. A null filter matches all of them. Each search is planned anew,
-- so this is the public case of visible_workouts without the subqueries of the other cases.
-- The subquery is scalar because PostgreSQL may run an EXISTS as a hash join with all users.
create function searchable_workouts(
    viewer_id uuid, muscle muscle_group, min_exercise_count integer, max_exercise_count integer
) returns setof workouts
language sql stable parallel safe as $$
    select * from workouts workout
    where visibility = 'public'
        and removed_at is null
        and (select true from visible_users(viewer_id) where id = workout.owner_id)
        and (muscle is null or muscle = any(muscle_groups))
        and (min_exercise_count is null or exercise_count >= min_exercise_count)
        and (max_exercise_count is null or exercise_count <= max_exercise_count)
$$;

create function visible_posts(viewer_id uuid) returns setof posts
language sql stable parallel safe as $$
    select * from posts post
    where exists (select from visible_users(viewer_id) where id = post.author_id)
        and (
            post.visibility = 'public'
            or post.visibility = 'followers' and exists (
                select from followers_content_owners(viewer_id) where id = post.author_id
            )
        )
$$;

create function visible_likes(viewer_id uuid) returns setof likes
language sql stable parallel safe as $$
    select * from likes
    where post_id in (select id from visible_posts(viewer_id))
        and user_id in (select id from visible_users(viewer_id))
$$;

create function visible_comments(viewer_id uuid) returns setof comments
language sql stable parallel safe as $$
    select * from comments
    where post_id in (select id from visible_posts(viewer_id))
        and author_id in (select id from visible_users(viewer_id))
$$;

-- The sessions that the viewer may read in full, notes included.
create function visible_sessions(viewer_id uuid) returns setof sessions
language sql stable parallel safe as $$
    select * from sessions where user_id in (select id from training_log_owners(viewer_id))
$$;

-- Feedback is visible to the client, and to its author while their link is active.
create function visible_session_feedback(viewer_id uuid) returns setof session_feedback
language sql stable parallel safe as $$
    select feedback.* from session_feedback feedback
    join visible_sessions(viewer_id) session on session.id = feedback.session_id
    where viewer_id in (session.user_id, feedback.trainer_id)
$$;

-- An activity is visible to its recipient while its actor and its subject are. The subqueries are
-- scalar because PostgreSQL may run an EXISTS under OR by hashing the whole table.
create function visible_activities(viewer_id uuid) returns setof activities
language sql stable parallel safe as $$
    select * from activities activity
    where recipient_id = viewer_id
        and actor_id in (select id from visible_users(viewer_id))
        and (post_id is null or (
            select true from visible_posts(viewer_id) where id = activity.post_id
        ))
        and (workout_id is null or (
            select true from visible_workouts(viewer_id) where id = activity.workout_id
        ))
        and (feedback_id is null or (
            select true from visible_session_feedback(viewer_id) where id = activity.feedback_id
        ))
$$;

-- Omits the photo and the note, which another user reads only through a post.
create function visible_body_weights(viewer_id uuid)
returns table (id uuid, user_id uuid, date date, weight_kg double precision)
language sql stable parallel safe as $$
    select id, user_id, date, weight_kg from body_entries
    where weight_kg is not null and user_id in (select id from training_log_owners(viewer_id))
$$;

create function visible_exercises(viewer_id uuid) returns setof exercises
language sql stable parallel safe as $$
    select * from exercises exercise
    where exercise.owner_id is null
        or exercise.owner_id = viewer_id
        or exists (
            select from visible_workouts(viewer_id)
            where owner_id = exercise.owner_id and exercise.id = any(exercise_ids)
        )
        or exists (
            select from visible_posts(viewer_id)
            where author_id = exercise.owner_id and exercise.id = any(exercise_ids)
        )
        or exists (
            select from visible_sessions(viewer_id)
            where user_id = exercise.owner_id and exercise.id = any(exercise_ids)
        )
$$;

-- A copied exercise names its source's media but grants no access to it, except in a workout that
-- the media's owner assigned to the viewer.
create function visible_media(viewer_id uuid) returns setof media
language sql stable parallel safe as $$
    select * from media
    where media.owner_id = viewer_id
        or exists (select from visible_users(viewer_id) where avatar_media_id = media.id)
        or exists (select from visible_posts(viewer_id) where media_id = media.id)
        or exists (
            select from visible_exercises(viewer_id)
            where owner_id = media.owner_id and media.id = any(media_ids)
        )
        or exists (
            select from workouts workout
            join visible_users(viewer_id) trainer on trainer.id = workout.assigned_by_id
            join exercises exercise on exercise.id = any(workout.exercise_ids)
            where workout.owner_id = viewer_id
                and trainer.id = media.owner_id
                and media.id = any(exercise.media_ids)
        )
$$;
