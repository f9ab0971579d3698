use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::{AssignmentSchedule, BodyWeight, ClientSessionSummary, ClientSummary};
use crate::error::ApiResult;
use crate::pagination::{Cursor, PAGE_QUERY_LIMIT};
use crate::sessions::types::Session;
use crate::users::types::UserSummary;

/// Lists the trainer's clients, or only `client_id`. For each it reads a bounded range of
/// `sessions_by_user`, so the cost does not depend on the length of a history. A session more than a
/// day in the future has a wrong date, and would hide a client's inactivity.
pub async fn list_client_summaries(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    client_id: Option<Uuid>,
) -> sqlx::Result<Vec<ClientSummary>> {
    sqlx::query!(
        r#"
        select link.id as link_id, link.joined_at as "joined_at!",
            build_user_summary(client) as "user!: Json<UserSummary>",
            to_json(array(
                select json_build_object(
                    'id', session.id,
                    'title', record.document #> '{data,title}',
                    'startedAt', record.document #> '{data,startedAt}',
                    'utcOffsetMinutes', session.utc_offset_minutes,
                    'personalBestExerciseNames', array(
                        select name from exercises
                        where session.personal_best_count > 0 and id = any(array(
                            select (best ->> 'exerciseId')::uuid
                            from jsonb_array_elements(record.document #> '{data,personalBests}') best
                        ))
                        order by array_position(session.exercise_ids, id)
                    )
                )
                from (
                    select * from sessions
                    where user_id = client.id
                        and started_at >= least(now() - interval '9 days', last_session.started_at)
                        and started_at <= last_session.started_at
                    order by started_at desc, id desc
                    limit 50
                ) session
                join sync_records record on record.id = session.id
                order by session.started_at desc
            )) as "recent_sessions!: Json<Vec<ClientSessionSummary>>",
            to_json(array(
                select json_build_object(
                    'scheduledWeekdays', scheduled_weekdays,
                    'updatedAt', schedule_updated_at
                )
                from assigned_workouts($1)
                where owner_id = client.id
            )) as "schedules!: Json<Vec<AssignmentSchedule>>"
        from trainer_links link
        join users client on client.id = link.client_id
        left join lateral (
            select started_at from sessions
            where user_id = client.id and started_at < now() + interval '1 day'
            order by started_at desc
            limit 1
        ) last_session on true
        where link.trainer_id = $1 and link.state = 'active'
            and client.id in (select id from training_log_owners($1))
            and ($2::uuid is null or client.id = $2)
        order by lower(client.display_name), client.id
        "#,
        trainer_id,
        client_id,
    )
    .map(|row| ClientSummary {
        link_id: row.link_id,
        user: row.user.0,
        joined_at: row.joined_at.into(),
        recent_sessions: row.recent_sessions.0,
        schedules: row.schedules.0,
    })
    .fetch_all(connection)
    .await
}

/// Returns up to `PAGE_QUERY_LIMIT` sessions that started before `cursor`, newest first.
pub async fn list_sessions(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    client_id: Uuid,
    cursor: Cursor,
) -> ApiResult<Vec<Session>> {
    let sessions = sqlx::query!(
        r#"
        select (select document -> 'data' from sync_records where id = session.id)
            as "session!: Json<Session>"
        from visible_sessions($1) session
        where session.user_id = $2 and (session.started_at, session.id) < ($3, $4)
        order by session.started_at desc, session.id desc
        limit $5
        "#,
        trainer_id,
        client_id,
        cursor.to_date_time()?,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .map(|row| row.session.0)
    .fetch_all(connection)
    .await?;
    Ok(sessions)
}

pub async fn find_session(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    client_id: Uuid,
    session_id: Uuid,
) -> sqlx::Result<Option<Session>> {
    sqlx::query!(
        r#"
        select record.document -> 'data' as "session!: Json<Session>"
        from visible_sessions($1) session
        join sync_records record on record.id = session.id
        where session.user_id = $2 and session.id = $3
        "#,
        trainer_id,
        client_id,
        session_id,
    )
    .map(|row| row.session.0)
    .fetch_optional(connection)
    .await
}

pub async fn list_body_weights(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    client_id: Uuid,
) -> sqlx::Result<Vec<BodyWeight>> {
    sqlx::query_as!(
        BodyWeight,
        r#"
        select entry.id as "id!", entry.date as "date!", entry.weight_kg as "weight_kg!",
            (record.document #>> '{data,enteredUnit}')::weight_unit as "entered_unit!: _"
        from visible_body_weights($1) entry
        join sync_records record on record.id = entry.id
        where entry.user_id = $2
        order by entry.date desc, record.document #>> '{data,createdAt}' desc
        "#,
        trainer_id,
        client_id,
    )
    .fetch_all(connection)
    .await
}
