use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use uuid::Uuid;

use super::mutation::parse_mutation;
use super::pull::fetch_changes;
use super::push::apply_mutations;
use super::queries;
use super::types::{
    PullParams, PullResponse, PushRequest, PushResponse, PushResult, VersionedRecord,
};
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path, Query};
use crate::limits;
use crate::validation::Validator;
use crate::workouts::attribution::refresh_attributions;

/// Push a batch of the viewer's edits.
///
/// Each mutation gets its own result, and a rejected one does not affect the others. A deletion is
/// the record with `deleted` set; its content is not validated. Deleting a stored exercise archives
/// it.
#[utoipa::path(post, path = "/sync", tag = "sync", responses((status = OK, body = PushResponse)))]
pub async fn push_records(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Json(request): Json<PushRequest>,
) -> ApiResult<Json<PushResponse>> {
    let mut validator = Validator::default();
    validator.check_count("mutations", &request.mutations, limits::MUTATIONS_PER_PUSH);
    validator.into_result()?;
    let mutations = request.mutations.iter().map(parse_mutation).collect();

    let mut transaction = pool.begin().await?;
    let outcomes =
        apply_mutations(&mut transaction, viewer.id, request.device_id, mutations).await?;
    transaction.commit().await?;

    let results = outcomes.into_iter().map(PushResult::from).collect();
    Ok(Json(PushResponse { results }))
}

/// Pull the viewer's records and conflicts that changed after `cursor`.
///
/// A page holds at most 200 changes and about 1 MB.
#[utoipa::path(
    get,
    path = "/sync",
    tag = "sync",
    params(PullParams),
    responses((status = OK, body = PullResponse))
)]
pub async fn pull_records(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Query(params): Query<PullParams>,
) -> ApiResult<Json<PullResponse>> {
    refresh_attributions(&mut connection, viewer.id).await?;
    let changes = fetch_changes(&mut *connection, viewer.id, params.cursor.unwrap_or(0)).await?;
    Ok(Json(changes))
}

/// Get one of the viewer's records, or its tombstone.
#[utoipa::path(
    get,
    path = "/sync/records/{id}",
    tag = "sync",
    responses((status = OK, body = VersionedRecord))
)]
pub async fn get_record(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<VersionedRecord>> {
    let record = queries::find_record(&mut *connection, viewer.id, id).await?;
    record.map(Json).ok_or(ApiError::NotFound)
}

/// Mark one of the viewer's conflicts as resolved. Idempotent.
#[utoipa::path(
    delete,
    path = "/sync/conflicts/{id}",
    tag = "sync",
    responses((status = NO_CONTENT))
)]
pub async fn resolve_conflict(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !queries::mark_conflict_resolved(&pool, viewer.id, id).await? {
        return Err(ApiError::NotFound);
    }
    Ok(StatusCode::NO_CONTENT)
}
