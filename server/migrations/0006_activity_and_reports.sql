create type activity_kind as enum (
    'follow', 'follow_request', 'follow_accepted', 'like', 'comment', 'save', 'workout_assigned',
    'assignment_updated', 'assignment_withdrawn', 'assignment_conflict', 'feedback',
    'trainer_link_started', 'trainer_link_ended'
);
create type report_target as enum ('user', 'post', 'comment', 'workout');
create type report_reason as enum ('spam', 'harassment', 'nudity', 'dangerous', 'other');

create table activities (
    id uuid primary key default gen_random_uuid(),
    recipient_id uuid not null references users on delete cascade,
    actor_id uuid not null references users on delete cascade,
    kind activity_kind not null,
    post_id uuid references posts on delete cascade,
    comment_id uuid references comments on delete cascade,
    workout_id uuid references workouts on delete cascade,
    -- Replaces workout_id for a withdrawn assignment, whose workout is deleted.
    workout_title text,
    feedback_id uuid references session_feedback on delete cascade,
    -- The precision of the API, because a client marks activities as read by this value.
    created_at timestamptz(3) not null default now(),
    read_at timestamptz,
    constraint activities_one_per_action unique nulls not distinct (
        actor_id, recipient_id, kind, post_id, comment_id, workout_id, workout_title, feedback_id
    ),
    constraint activities_distinct_users check (recipient_id <> actor_id)
);

create index activities_by_recipient on activities (recipient_id, created_at desc, id desc);
create index activities_unread on activities (recipient_id) where read_at is null;
create index activities_by_post on activities (post_id) where post_id is not null;
create index activities_by_comment on activities (comment_id) where comment_id is not null;
create index activities_by_workout on activities (workout_id) where workout_id is not null;
create index activities_by_feedback on activities (feedback_id) where feedback_id is not null;

create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references users on delete cascade,
    reported_user_id uuid not null references users on delete cascade,
    target report_target not null,
    -- Not a foreign key: the report and its excerpt remain after the content is deleted.
    target_id uuid not null,
    excerpt text not null,
    media_ids uuid[] not null,
    reason report_reason not null,
    details text,
    created_at timestamptz not null default now(),
    mailed_at timestamptz,
    resolved_at timestamptz,
    constraint reports_one_per_target unique (reporter_id, target, target_id)
);

create index reports_by_reported_user on reports (reported_user_id);
create index reports_unresolved on reports (created_at) where resolved_at is null;
create index reports_awaiting_mail on reports (created_at) where mailed_at is null;
