use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::{Activity, ActivityCounts, ActivityKind, NewActivity};
use crate::error::ApiResult;
use crate::follows::types::FollowState;
use crate::pagination::{Cursor, PAGE_QUERY_LIMIT};
use crate::posts::types::PostType;
use crate::timestamp::Timestamp;
use crate::users::types::UserSummary;

// `list_activities` spells out the limit, so that PostgreSQL reuses its plan.
const _: () = assert!(PAGE_QUERY_LIMIT == 21);

/// A repetition renews the existing activity instead of adding one. A user's action on their own
/// content records nothing.
pub async fn record_activity(
    executor: impl PgExecutor<'_>,
    activity: NewActivity,
) -> sqlx::Result<()> {
    if activity.actor_id == activity.recipient_id {
        return Ok(());
    }
    sqlx::query!(
        "
        insert into activities (
            kind, actor_id, recipient_id, post_id, comment_id, workout_id, workout_title,
            feedback_id
        )
        values ($1, $2, $3, $4, $5, $6, $7, $8)
        on conflict on constraint activities_one_per_action do update
        set created_at = excluded.created_at, read_at = null
        ",
        activity.kind as ActivityKind,
        activity.actor_id,
        activity.recipient_id,
        activity.post_id,
        activity.comment_id,
        activity.workout_id,
        activity.workout_title,
        activity.feedback_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn list_activities(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    cursor: Cursor,
) -> ApiResult<Vec<Activity>> {
    // `session_id` is an expression, because the nullability that `cargo sqlx prepare` stores for a
    // plain outer-joined column depends on the plan.
    let query = sqlx::query!(
        r#"
        select activity.id as "id!",
            activity.kind as "kind!: ActivityKind",
            build_user_summary(actor) as "actor!: Json<UserSummary>",
            get_follow_state($1, actor.id) as "follow_state!: FollowState",
            actor.id in (select id from active_clients($1)) as "is_actor_client!",
            activity.created_at as "created_at!",
            activity.read_at is not null as "is_read!",
            activity.post_id,
            post.content -> 'type' as "post_type: Json<PostType>",
            activity.workout_id,
            case activity.kind when 'feedback' then feedback.session_id end as session_id,
            coalesce(
                post.content ->> 'title',
                post.content ->> 'exerciseName',
                workout.title,
                activity.workout_title,
                session.document -> 'data' ->> 'title'
            ) as title,
            coalesce(comment.body, feedback.body) as body
        from (
            select * from visible_activities($1)
            where (created_at, id) < ($2, $3)
            order by created_at desc, id desc
            limit 21
        ) activity
        join users actor on actor.id = activity.actor_id
        left join posts post on post.id = activity.post_id
        left join comments comment on comment.id = activity.comment_id
        left join workouts workout on workout.id = activity.workout_id
        left join session_feedback feedback on feedback.id = activity.feedback_id
        left join sync_records session on session.id = feedback.session_id
        order by activity.created_at desc, activity.id desc
        "#,
        viewer_id,
        cursor.to_date_time()?,
        cursor.id,
    )
    .map(|row| Activity {
        id: row.id,
        kind: row.kind,
        actor: row.actor.0,
        follow_state: row.follow_state,
        is_actor_client: row.is_actor_client,
        created_at: row.created_at.into(),
        is_read: row.is_read,
        post_id: row.post_id,
        post_type: row.post_type.map(|Json(post_type)| post_type),
        workout_id: row.workout_id,
        session_id: row.session_id,
        title: row.title,
        body: row.body,
    });
    Ok(query.fetch_all(executor).await?)
}

pub async fn count_activities(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
) -> sqlx::Result<ActivityCounts> {
    sqlx::query_as!(
        ActivityCounts,
        r#"
        with unread as (select from visible_activities($1) where read_at is null limit 100),
            requests as (
                select from follow_requests
                where followee_id = $1 and follower_id in (select id from visible_users($1))
                limit 100
            )
        select (select count(*) from unread) as "unread_count!",
            (select count(*) from requests) as "follow_request_count!"
        "#,
        viewer_id,
    )
    .fetch_one(executor)
    .await
}

pub async fn mark_activities_read(
    executor: impl PgExecutor<'_>,
    recipient_id: Uuid,
    newest_created_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        update activities set read_at = now()
        where recipient_id = $1 and read_at is null and created_at <= $2
        ",
        recipient_id,
        newest_created_at.to_date_time(),
    )
    .execute(executor)
    .await?;
    Ok(())
}
