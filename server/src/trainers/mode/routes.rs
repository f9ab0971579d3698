use axum::extract::State;
use sqlx::PgPool;

use super::queries::set_trainer_bio;
use super::types::TrainerMode;
use crate::accounts::queries::fetch_account;
use crate::accounts::types::Account;
use crate::activity::queries::record_activity;
use crate::activity::types::{ActivityKind, NewActivity};
use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::http::extract::Json;
use crate::limits;
use crate::trainers::links::queries::end_links_and_invites;
use crate::validation::{Validator, trim_text};

/// Turn trainer mode on, or replace the trainer's bio.
#[utoipa::path(
    put,
    path = "/trainer/mode",
    tag = "trainers",
    responses((status = OK, body = Account))
)]
pub async fn enable_trainer_mode(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Json(TrainerMode { mut bio }): Json<TrainerMode>,
) -> ApiResult<Json<Account>> {
    viewer.require_handle()?;
    trim_text(&mut bio);
    let mut validator = Validator::default();
    validator.check_text("bio", &bio, limits::TRAINER_BIO_LENGTH);
    validator.into_result()?;

    set_trainer_bio(&pool, viewer.id, Some(&bio)).await?;
    Ok(Json(fetch_account(&pool, viewer.id).await?))
}

/// Turn trainer mode off, which ends the links to all clients and revokes all invites. Idempotent.
#[utoipa::path(
    delete,
    path = "/trainer/mode",
    tag = "trainers",
    responses((status = OK, body = Account))
)]
pub async fn disable_trainer_mode(
    State(pool): State<PgPool>,
    viewer: Viewer,
) -> ApiResult<Json<Account>> {
    let mut transaction = pool.begin().await?;
    // A join locks the trainer's row too, so no link can start between these two statements.
    set_trainer_bio(&mut *transaction, viewer.id, None).await?;
    for client_id in end_links_and_invites(&mut transaction, viewer.id).await? {
        let activity = NewActivity::new(ActivityKind::TrainerLinkEnded, viewer.id, client_id);
        record_activity(&mut *transaction, activity).await?;
    }
    transaction.commit().await?;
    Ok(Json(fetch_account(&pool, viewer.id).await?))
}
