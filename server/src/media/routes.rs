use axum::extract::State;
use sqlx::PgPool;
use uuid::Uuid;

use super::queries;
use super::types::{Media, MediaKind, MediaStatus, UploadRequest, UploadResponse};
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::http::extract::{Json, Path};
use crate::jobs::{Job, enqueue_job};
use crate::limits;
use crate::storage::ObjectStorage;
use crate::validation::{Validator, reject_field};

/// Request a URL to upload an image or video to.
///
/// Repeat the request to get a new URL, or to retry media that failed. It does not change media
/// that is `processing` or `ready`.
#[utoipa::path(
    post,
    path = "/media",
    tag = "media",
    responses((status = OK, body = UploadResponse))
)]
pub async fn request_upload(
    State(pool): State<PgPool>,
    State(storage): State<ObjectStorage>,
    viewer: Viewer,
    Json(request): Json<UploadRequest>,
) -> ApiResult<Json<UploadResponse>> {
    validate_upload_request(&request)?;
    // An exercise usually syncs before its files, when the kind of its media is still unknown.
    if request.kind == MediaKind::Video
        && queries::is_listed_with_other_media(&pool, viewer.id, request.id).await?
    {
        return Err(reject_field(
            "kind",
            "must be image for media of an exercise with several mediaIds, got video",
        ));
    }
    let mut transaction = pool.begin().await?;
    queries::claim_media_id(&mut transaction, viewer.id, "id", request.id).await?;
    queries::mark_uploading(&mut *transaction, request.id, request.kind).await?;
    let media = queries::require_visible_media(&mut *transaction, viewer.id, request.id).await?;
    transaction.commit().await?;

    let mut upload_url = None;
    if media.status == MediaStatus::Uploading {
        let url = storage.presign_upload(media.id, &request.content_type, request.byte_count);
        upload_url = Some(url.await?);
    }
    Ok(Json(UploadResponse { media, upload_url }))
}

/// Report that the upload finished.
///
/// Starts the check of the file. Poll `GET /media/{id}` until `status` is `ready` or `failed`.
/// Repeating the request has no effect.
#[utoipa::path(
    post,
    path = "/media/{id}/complete",
    tag = "media",
    responses((status = OK, body = Media))
)]
pub async fn complete_upload(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Media>> {
    let mut transaction = pool.begin().await?;
    if queries::mark_processing(&mut *transaction, viewer.id, id).await? {
        enqueue_job(&mut transaction, Job::ProcessMedia { media_id: id }).await?;
    }
    let media = queries::require_visible_media(&mut *transaction, viewer.id, id).await?;
    if media.owner_id != viewer.id {
        return Err(ApiError::NotFound);
    }
    transaction.commit().await?;
    Ok(Json(media))
}

/// Get the status and URL of media that the viewer may see.
#[utoipa::path(get, path = "/media/{id}", tag = "media", responses((status = OK, body = Media)))]
pub async fn get_media(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Media>> {
    let media = queries::require_visible_media(&mut *connection, viewer.id, id).await?;
    Ok(Json(media))
}

fn validate_upload_request(request: &UploadRequest) -> ApiResult<()> {
    let mut validator = Validator::default();
    let content_types = request.kind.content_types();
    if !content_types.contains(&request.content_type.as_str()) {
        validator.add_error(
            "contentType",
            FieldErrorCode::InvalidValue,
            format!("must be {}", content_types.join(" or ")),
        );
    }
    validator.check_number(
        "byteCount",
        request.byte_count as f64,
        request.kind.byte_count_range(),
    );
    validator.check_integer(
        "durationSec",
        request.duration_sec,
        limits::VIDEO_DURATION_SEC,
    );
    validator.into_result()
}
