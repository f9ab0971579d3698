use axum::extract::State;
use itertools::Itertools;
use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use super::copy::{copy_post, copy_workout};
use super::types::SaveResponse;
use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::http::extract::{Json, Path};
use crate::sync::writer::RecordWriter;

/// Save a private copy of a workout to the viewer's library.
///
/// Idempotent: returns the existing copy, or the workout itself if the viewer owns it.
#[utoipa::path(
    post,
    path = "/workouts/{id}/save",
    tag = "saves",
    responses((status = OK, body = SaveResponse))
)]
pub async fn save_workout(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<SaveResponse>> {
    let mut transaction = pool.begin().await?;
    let mut writer = RecordWriter::lock(&mut transaction, viewer.id).await?;
    let copy_id = copy_workout(&mut transaction, &mut writer, id).await?;
    Ok(Json(commit_save(transaction, writer, copy_id).await?))
}

/// Save the workout of a workout post or session post to the viewer's library.
///
/// Copies the linked workout, or else builds one from the posted sets. Idempotent.
#[utoipa::path(
    post,
    path = "/posts/{id}/save",
    tag = "saves",
    responses((status = OK, body = SaveResponse))
)]
pub async fn save_post(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<SaveResponse>> {
    let mut transaction = pool.begin().await?;
    let mut writer = RecordWriter::lock(&mut transaction, viewer.id).await?;
    let copy_id = copy_post(&mut transaction, &mut writer, id).await?;
    Ok(Json(commit_save(transaction, writer, copy_id).await?))
}

async fn commit_save(
    mut transaction: PgTransaction<'_>,
    mut writer: RecordWriter,
    workout_id: Uuid,
) -> ApiResult<SaveResponse> {
    writer.flush(&mut transaction).await?;

    // The response to a repeated save needs the exercises too, since the first may have been lost.
    writer.load_records(&mut transaction, &[workout_id]).await?;
    let record_ids: Vec<_> = writer
        .get_record(workout_id)
        .into_iter()
        .flat_map(|workout| workout.data().list_exercise_ids())
        .unique()
        .chain([workout_id])
        .collect();
    writer.load_records(&mut transaction, &record_ids).await?;
    transaction.commit().await?;

    let records = record_ids
        .into_iter()
        .filter_map(|id| writer.get_versioned_record(id))
        .collect();
    Ok(SaveResponse {
        workout_id,
        records,
    })
}
