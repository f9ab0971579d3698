use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{ExerciseSummary, ExercisesById};

/// Returns those of `exercise_ids` that are in the catalogue or belong to `owner_id`, once each and
/// in the given order. The caller has checked access to the content that names them.
pub async fn list_exercises(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    exercise_ids: &[Uuid],
) -> sqlx::Result<Vec<ExerciseSummary>> {
    sqlx::query_as!(
        ExerciseSummary,
        r#"
        select id, name, media_ids,
            muscle_group as "muscle_group: _",
            secondary_muscles as "secondary_muscles: _",
            equipment as "equipment: _",
            measurement_type as "measurement_type: _",
            owner_id is not null as "is_custom!"
        from exercises
        where id = any($2) and (owner_id is null or owner_id = $1)
        order by array_position($2, id)
        "#,
        owner_id,
        exercise_ids,
    )
    .fetch_all(executor)
    .await
}

pub async fn fetch_exercises_by_id(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    exercise_ids: &[Uuid],
) -> sqlx::Result<ExercisesById> {
    let exercises = list_exercises(executor, owner_id, exercise_ids).await?;
    Ok(exercises
        .into_iter()
        .map(|exercise| (exercise.id, exercise))
        .collect())
}
