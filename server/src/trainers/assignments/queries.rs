use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::Assignment;
use crate::error::{ApiError, ApiResult};
use crate::workouts::types::{Workout, WorkoutItem};

pub struct LostEdit {
    pub trainer_id: Uuid,
    /// `None` if the edit lost to a deletion.
    pub workout_id: Option<Uuid>,
    pub workout_title: Option<String>,
}

pub async fn list_assignments(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    client_id: Uuid,
) -> sqlx::Result<Vec<Assignment>> {
    sqlx::query!(
        r#"
        select record.version, record.document -> 'data' as "workout!: Json<Workout>"
        from assigned_workouts($1) workout
        join sync_records record on record.id = workout.id
        where workout.owner_id = $2
        order by workout.created_at desc, workout.id desc
        "#,
        trainer_id,
        client_id,
    )
    .map(|row| Assignment {
        version: row.version,
        workout: row.workout.0,
    })
    .fetch_all(connection)
    .await
}

/// Returns the owner of a workout that the trainer may write.
pub async fn require_assignment_owner(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    workout_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        r#"select owner_id as "owner_id!" from assigned_workouts($1) where id = $2"#,
        trainer_id,
        workout_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}

pub async fn fetch_display_name(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<String> {
    sqlx::query_scalar!("select display_name from users where id = $1", user_id)
        .fetch_one(connection)
        .await
}

/// Without this check, a write could copy any user's private exercise to the client, or reveal one
/// of the client's to the trainer.
pub async fn require_assignable_exercises(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    client_id: Uuid,
    items: &[WorkoutItem],
) -> ApiResult<()> {
    let exercise_ids: Vec<_> = items.iter().map(|item| item.exercise_id).collect();
    let assignable_ids = sqlx::query_scalar!(
        r#"
        select id as "id!" from visible_exercises($1)
        where id = any($3) and (owner_id is null or owner_id in ($1, $2))
        union
        select copy.id from exercises copy
        join exercises source on source.id = copy.source_exercise_id
        where copy.id = any($3) and copy.owner_id = $2 and source.owner_id = $1
        "#,
        trainer_id,
        client_id,
        &exercise_ids,
    )
    .fetch_all(connection)
    .await?;
    match exercise_ids.iter().find(|id| !assignable_ids.contains(id)) {
        Some(&missing_id) => Err(ApiError::MissingReference(missing_id)),
        None => Ok(()),
    }
}

/// Marks the workout's current content as an edit by the trainer.
pub async fn store_last_edit(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    workout: &Workout,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        insert into assignment_edits (workout_id, trainer_id, client_id, updated_at)
        values ($1, $2, $3, $4)
        on conflict (workout_id) do update set updated_at = excluded.updated_at
        ",
        workout.id,
        trainer_id,
        workout.owner_id,
        workout.updated_at.to_date_time(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes and returns the edits of the client's active trainer that are now a losing copy.
pub async fn take_lost_edits(
    connection: &mut PgConnection,
    client_id: Uuid,
) -> sqlx::Result<Vec<LostEdit>> {
    sqlx::query_as!(
        LostEdit,
        "
        delete from assignment_edits edit
        using sync_conflicts conflict
        where edit.client_id = $1
            and conflict.owner_id = $1
            and (conflict.document #>> '{data,id}')::uuid = edit.workout_id
            and (conflict.document #>> '{data,updatedAt}')::timestamptz = edit.updated_at
            and exists (select from active_clients(edit.trainer_id) where id = $1)
        returning edit.trainer_id, conflict.document #>> '{data,title}' as workout_title,
            (select id from workouts where id = edit.workout_id) as workout_id
        ",
        client_id,
    )
    .fetch_all(connection)
    .await
}
