use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use uuid::Uuid;

use super::lookup::{look_up_invite, require_usable_invite};
use super::queries;
use super::types::{InviteCodeInput, TrainerInvite, TrainerProfile};
use crate::auth::viewer::Viewer;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path};
use crate::limits;
use crate::trainers::links::queries::find_active_link;
use crate::validation::Validator;

/// Create an invite code that admits one client within 7 days.
///
/// Responds with 403 `trainer_mode_off` unless the viewer is a trainer.
#[utoipa::path(
    post,
    path = "/trainer/invites",
    tag = "trainers",
    responses((status = OK, body = TrainerInvite))
)]
pub async fn create_invite(
    State(pool): State<PgPool>,
    viewer: Viewer,
) -> ApiResult<Json<TrainerInvite>> {
    let mut transaction = pool.begin().await?;
    if !queries::lock_trainer_mode(&mut transaction, viewer.id).await? {
        return Err(ApiError::TrainerModeOff);
    }
    let invite = queries::insert_invite(&mut transaction, viewer.id).await?;

    let open_invites = queries::list_open_invites(&mut *transaction, viewer.id).await?;
    let mut validator = Validator::default();
    validator.check_count("invites", &open_invites, limits::OPEN_INVITES_PER_TRAINER);
    validator.into_result()?;
    transaction.commit().await?;
    Ok(Json(invite))
}

/// Revoke one of the viewer's unused invites. Idempotent.
#[utoipa::path(
    delete,
    path = "/trainer/invites/{id}",
    tag = "trainers",
    responses((status = NO_CONTENT))
)]
pub async fn revoke_invite(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !queries::mark_invite_revoked(&pool, viewer.id, id).await? {
        return Err(ApiError::NotFound);
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Get the trainer who issued a code, without consuming it.
///
/// Has the errors of `POST /trainer/join`, and shares its limit on wrong codes.
#[utoipa::path(
    post,
    path = "/trainer/join/preview",
    tag = "trainers",
    responses((status = OK, body = TrainerProfile))
)]
pub async fn preview_invite(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Json(input): Json<InviteCodeInput>,
) -> ApiResult<Json<TrainerProfile>> {
    let invite = look_up_invite(&pool, viewer.id, &input.code).await?;
    require_usable_invite(&invite, viewer.id)?;
    if find_active_link(&pool, viewer.id).await?.is_some() {
        return Err(ApiError::AlreadyHasTrainer);
    }
    Ok(Json(invite.trainer))
}
