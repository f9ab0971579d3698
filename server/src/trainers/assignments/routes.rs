use axum::extract::State;
use axum::http::StatusCode;
use itertools::Itertools;
use sqlx::PgPool;
use uuid::Uuid;

use super::types::{
    AssignedCopy, AssignedCopyList, AssignmentEdit, AssignmentEditResult, NewAssignment,
    WithdrawalParams,
};
use super::writes::{write_copy, write_edit, write_withdrawal};
use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::limits;
use crate::trainers::links::queries::lock_active_links;
use crate::validation::Validator;

/// Give each client their own private copy of a workout, or none of them if one is not a client.
#[utoipa::path(
    post,
    path = "/trainer/assignments",
    tag = "trainers",
    responses((status = OK, body = AssignedCopyList))
)]
pub async fn assign_workout(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Json(request): Json<NewAssignment>,
) -> ApiResult<Json<AssignedCopyList>> {
    let mut validator = Validator::default();
    validator.check_count(
        "clientIds",
        &request.client_ids,
        limits::CLIENTS_PER_ASSIGNMENT,
    );
    validator.into_result()?;
    // Concurrent assignments lock the clients' records in the same order.
    let client_ids: Vec<_> = request.client_ids.into_iter().sorted().dedup().collect();

    let mut transaction = pool.begin().await?;
    lock_active_links(&mut transaction, viewer.id, &client_ids).await?;
    let mut copies = Vec::new();
    for client_id in client_ids {
        let workout_id = Uuid::new_v5(&request.idempotency_key, client_id.as_bytes());
        let content = request.content.clone();
        write_copy(&mut transaction, viewer.id, client_id, workout_id, content).await?;
        copies.push(AssignedCopy {
            client_id,
            workout_id,
        });
    }
    transaction.commit().await?;
    Ok(Json(AssignedCopyList { copies }))
}

/// Edit a workout that the viewer assigned, under the conflict rule of a push.
#[utoipa::path(
    put,
    path = "/trainer/assignments/{id}",
    tag = "trainers",
    responses((status = OK, body = AssignmentEditResult))
)]
pub async fn edit_assignment(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Json(edit): Json<AssignmentEdit>,
) -> ApiResult<Json<AssignmentEditResult>> {
    let mut transaction = pool.begin().await?;
    let status = write_edit(&mut transaction, viewer.id, id, edit).await?;
    transaction.commit().await?;
    Ok(Json(AssignmentEditResult { status }))
}

/// Delete a workout that the viewer assigned from the client's records.
#[utoipa::path(
    delete,
    path = "/trainer/assignments/{id}",
    tag = "trainers",
    params(WithdrawalParams),
    responses((status = NO_CONTENT))
)]
pub async fn withdraw_assignment(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Query(params): Query<WithdrawalParams>,
) -> ApiResult<StatusCode> {
    let mut transaction = pool.begin().await?;
    write_withdrawal(&mut transaction, viewer.id, id, params.base_version).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
