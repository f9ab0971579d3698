//! The sessions behind a client's exercise graphs, newest first.

use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::sessions::types::Session;

/// The number of points of a sparkline in the app's exercise picker.
const OVERVIEW_SESSION_COUNT: i64 = 12;

/// Returns the latest sessions of each exercise. The recursion reads one index entry per distinct
/// exercise, whereas DISTINCT would read the whole history. `selected` is ordered so that the sort
/// does not hold the documents.
pub async fn list_overview_sessions(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    client_id: Uuid,
) -> sqlx::Result<Vec<Session>> {
    sqlx::query!(
        r#"
        with recursive trained as (
            (select exercise_id from session_exercises where user_id = $2 order by exercise_id limit 1)
            union all
            select next.exercise_id
            from trained, lateral (
                select exercise_id from session_exercises
                where user_id = $2 and exercise_id > trained.exercise_id
                order by exercise_id
                limit 1
            ) next
        ),
        selected as (
            select started_at, session_id, array_agg(trained.exercise_id) as exercise_ids
            from trained, lateral (
                select started_at, session_id from session_exercises
                where user_id = $2 and exercise_id = trained.exercise_id
                order by started_at desc, session_id desc
                limit $3
            ) latest
            group by started_at, session_id
            order by started_at desc, session_id desc
        )
        select (select document -> 'data' from sync_records where id = session_id)
                as "session!: Json<Session>",
            exercise_ids as "exercise_ids!"
        from selected
        where exists (select from training_log_owners($1) where id = $2)
        order by started_at desc, session_id desc
        "#,
        trainer_id,
        client_id,
        OVERVIEW_SESSION_COUNT,
    )
    .map(|row| retain_exercises(row.session.0, &row.exercise_ids))
    .fetch_all(connection)
    .await
}

/// Returns every session of `exercise_id`.
pub async fn list_exercise_sessions(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    client_id: Uuid,
    exercise_id: Uuid,
) -> sqlx::Result<Vec<Session>> {
    sqlx::query!(
        r#"
        select (select document -> 'data' from sync_records where id = session_id)
            as "session!: Json<Session>"
        from session_exercises
        where user_id = $2 and exercise_id = $3
            and exists (select from training_log_owners($1) where id = $2)
        order by started_at desc, session_id desc
        "#,
        trainer_id,
        client_id,
        exercise_id,
    )
    .map(|row| retain_exercises(row.session.0, &[exercise_id]))
    .fetch_all(connection)
    .await
}

fn retain_exercises(mut session: Session, exercise_ids: &[Uuid]) -> Session {
    session
        .exercises
        .retain(|entry| exercise_ids.contains(&entry.exercise_id));
    session
        .personal_bests
        .retain(|best| exercise_ids.contains(&best.exercise_id));
    session
}
