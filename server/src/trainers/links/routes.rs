use anyhow::Context;
use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use uuid::Uuid;

use super::queries;
use super::types::{OwnTrainer, TrainerLink};
use crate::activity::queries::record_activity;
use crate::activity::types::{ActivityKind, NewActivity};
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path};
use crate::trainers::invites::lookup::{look_up_invite, require_usable_invite};
use crate::trainers::invites::types::InviteCodeInput;
use crate::users::queries::lock_user_pair;

/// Consume an invite code, which gives its trainer access to the viewer's training log.
///
/// Repeating a successful request returns the same link. The error codes are `invite_not_found`,
/// `invite_expired` (also for a revoked code), `invite_used`, `own_invite` and
/// `already_has_trainer`. After 10 unknown codes in an hour, every code gets 429
/// `invite_attempts_exceeded`.
#[utoipa::path(
    post,
    path = "/trainer/join",
    tag = "trainers",
    responses((status = OK, body = TrainerLink))
)]
pub async fn join_trainer(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Json(input): Json<InviteCodeInput>,
) -> ApiResult<Json<TrainerLink>> {
    viewer.require_handle()?;
    let invite = look_up_invite(&pool, viewer.id, &input.code).await?;
    let trainer_id = invite.trainer.user.id;

    let mut transaction = pool.begin().await?;
    lock_user_pair(&mut transaction, viewer.id, trainer_id).await?;
    let current_link = queries::find_active_link(&mut *transaction, viewer.id).await?;
    if let Some(link) = current_link.filter(|link| link.id == invite.id) {
        return Ok(Json(link));
    }
    require_usable_invite(&invite, viewer.id)?;
    queries::end_hidden_link(&mut transaction, viewer.id).await?;
    if !queries::activate_link(&mut transaction, invite.id, viewer.id).await? {
        return Err(ApiError::InviteUsed);
    }
    let activity = NewActivity::new(ActivityKind::TrainerLinkStarted, viewer.id, trainer_id);
    record_activity(&mut *transaction, activity).await?;
    let link = queries::find_active_link(&mut *transaction, viewer.id)
        .await?
        .with_context(|| format!("link {} is not visible after its activation", invite.id))?;
    transaction.commit().await?;
    Ok(Json(link))
}

/// Get the viewer's link to their trainer.
#[utoipa::path(
    get,
    path = "/me/trainer",
    tag = "trainers",
    responses((status = OK, body = OwnTrainer))
)]
pub async fn get_own_trainer(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
) -> ApiResult<Json<OwnTrainer>> {
    let link = queries::find_active_link(&mut *connection, viewer.id).await?;
    Ok(Json(OwnTrainer { link }))
}

/// End a link, as its trainer or its client. Idempotent.
#[utoipa::path(
    delete,
    path = "/trainer/links/{id}",
    tag = "trainers",
    responses((status = NO_CONTENT))
)]
pub async fn end_trainer_link(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = pool.begin().await?;
    let other_user_id = queries::find_other_user_id(&mut transaction, viewer.id, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    lock_user_pair(&mut transaction, viewer.id, other_user_id).await?;
    if queries::mark_link_ended(&mut transaction, id).await? {
        let activity = NewActivity::new(ActivityKind::TrainerLinkEnded, viewer.id, other_user_id);
        record_activity(&mut *transaction, activity).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
