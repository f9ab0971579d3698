use anyhow::anyhow;
use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::Workout;
use crate::error::{ApiError, ApiResult};
use crate::sync::types::SyncRecord;
use crate::users::types::UserSummary;

/// `workout` is the owner's whole record, so a response copies only its shareable fields.
pub struct VisibleWorkout {
    pub workout: Workout,
    pub author: UserSummary,
    pub save_count: i32,
    pub saved_copy_id: Option<Uuid>,
}

pub async fn require_visible_workout(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    workout_id: Uuid,
) -> ApiResult<VisibleWorkout> {
    let row = sqlx::query!(
        r#"
        select record.document as "document: Json<SyncRecord>",
            build_user_summary(author) as "author!: Json<UserSummary>",
            workout.save_count as "save_count!",
            (select id from saved_copy($1, workout.id)) as saved_copy_id
        from visible_workouts($1) workout
        join sync_records record on record.id = workout.id
        join users author on author.id = workout.owner_id
        where workout.id = $2
        "#,
        viewer_id,
        workout_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)?;

    let SyncRecord::Workout(workout) = row.document.0 else {
        return Err(anyhow!("record {workout_id} is not a workout").into());
    };
    Ok(VisibleWorkout {
        workout,
        author: row.author.0,
        save_count: row.save_count,
        saved_copy_id: row.saved_copy_id,
    })
}
