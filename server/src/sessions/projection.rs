use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::Session;
use crate::sync::record::RecordData;
use crate::timestamp::Timestamp;

#[derive(Serialize)]
struct SessionRow {
    id: Uuid,
    user_id: Uuid,
    workout_id: Option<Uuid>,
    exercise_ids: Vec<Uuid>,
    personal_best_count: usize,
    started_at: Timestamp,
    utc_offset_minutes: i32,
}

pub async fn project_sessions(
    connection: &mut PgConnection,
    sessions: &[&Session],
) -> sqlx::Result<()> {
    let rows: Vec<_> = sessions.iter().copied().map(build_row).collect();
    sqlx::query!(
        "
        insert into sessions
        select * from jsonb_populate_recordset(null::sessions, $1)
        on conflict (id) do update
        set workout_id = excluded.workout_id,
            exercise_ids = excluded.exercise_ids,
            personal_best_count = excluded.personal_best_count,
            started_at = excluded.started_at,
            utc_offset_minutes = excluded.utc_offset_minutes
        ",
        Json(rows) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn build_row(session: &Session) -> SessionRow {
    SessionRow {
        id: session.id,
        user_id: session.user_id,
        workout_id: session.workout_id,
        exercise_ids: session.list_exercise_ids(),
        personal_best_count: session.personal_bests.len(),
        started_at: session.started_at,
        utc_offset_minutes: session.utc_offset_minutes,
    }
}
