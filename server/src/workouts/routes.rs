use axum::extract::State;
use sqlx::PgPool;
use uuid::Uuid;

use super::queries::require_visible_workout;
use super::types::{WorkoutDetail, WorkoutWrite};
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::exercises::queries::list_exercises;
use crate::http::extract::{Json, Path};
use crate::sync::mutation::RecordMutation;
use crate::sync::push::apply_mutation;
use crate::sync::record::RecordData;
use crate::sync::types::{PushResult, SyncRecord};
use crate::validation::reject_field;

/// Get a workout that the viewer may see.
#[utoipa::path(
    get,
    path = "/workouts/{id}",
    tag = "workouts",
    responses((status = OK, body = WorkoutDetail))
)]
pub async fn get_workout(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<WorkoutDetail>> {
    let visible = require_visible_workout(&mut *connection, viewer.id, id).await?;
    let workout = visible.workout;
    let exercises = list_exercises(
        &mut *connection,
        workout.owner_id,
        &workout.list_exercise_ids(),
    )
    .await?;

    Ok(Json(WorkoutDetail {
        id,
        author: visible.author,
        title: workout.title,
        description: workout.description,
        visibility: workout.visibility,
        items: workout.items,
        exercises,
        save_count: visible.save_count,
        saved_copy_id: visible.saved_copy_id,
    }))
}

/// Create, replace or delete one of the viewer's workouts.
///
/// Equivalent to a push of one mutation, except that a rejected workout is an error response.
#[utoipa::path(
    put,
    path = "/workouts/{id}",
    tag = "workouts",
    responses((status = OK, body = PushResult))
)]
pub async fn put_workout(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Json(write): Json<WorkoutWrite>,
) -> ApiResult<Json<PushResult>> {
    if write.workout.id != id {
        return Err(reject_field("id", format!("must equal the path's id {id}")));
    }
    let mutation = RecordMutation {
        mutation_id: write.mutation_id,
        base_version: write.base_version,
        record: SyncRecord::Workout(write.workout),
    };

    let mut transaction = pool.begin().await?;
    let result = apply_mutation(&mut transaction, viewer.id, write.device_id, mutation).await?;
    transaction.commit().await?;
    Ok(Json(result))
}
