use axum::extract::State;
use sqlx::PgPool;

use super::queries;
use super::types::{Account, AccountUpdate};
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::{ApiResult, FieldErrorCode};
use crate::follows::requests::accept_all_requests;
use crate::http::extract::Json;
use crate::limits;
use crate::media::queries::claim_media_id;
use crate::validation::{Validator, trim_text};

/// Get the viewer's account.
#[utoipa::path(get, path = "/me", tag = "accounts", responses((status = OK, body = Account)))]
pub async fn get_account(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
) -> ApiResult<Json<Account>> {
    Ok(Json(
        queries::fetch_account(&mut *connection, viewer.id).await?,
    ))
}

/// Update the viewer's profile and settings.
///
/// Responds with 409 `handle_taken` if another user has the handle in any letter case.
#[utoipa::path(patch, path = "/me", tag = "accounts", responses((status = OK, body = Account)))]
pub async fn update_account(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Json(mut update): Json<AccountUpdate>,
) -> ApiResult<Json<Account>> {
    normalize_update(&mut update);
    validate_update(&update)?;
    let mut transaction = pool.begin().await?;
    if let Some(media_id) = update.avatar_media_id.flatten() {
        claim_media_id(&mut transaction, viewer.id, "avatarMediaId", media_id).await?;
    }
    queries::update_account(&mut *transaction, viewer.id, &update).await?;
    transaction.commit().await?;
    if update.approves_followers == Some(false) {
        accept_all_requests(&pool, viewer.id).await?;
    }
    Ok(Json(queries::fetch_account(&pool, viewer.id).await?))
}

fn normalize_update(update: &mut AccountUpdate) {
    let texts = [
        &mut update.handle,
        &mut update.display_name,
        &mut update.gym,
    ];
    texts.into_iter().flatten().for_each(trim_text);
}

fn validate_update(update: &AccountUpdate) -> ApiResult<()> {
    let mut validator = Validator::default();
    validator.check_text("handle", &update.handle, limits::HANDLE_LENGTH);
    if let Some(handle) = &update.handle
        && !handle.chars().all(is_handle_character)
    {
        validator.add_error(
            "handle",
            FieldErrorCode::InvalidCharacter,
            "must contain only ASCII letters, digits and underscores",
        );
    }
    validator.check_text(
        "displayName",
        &update.display_name,
        limits::DISPLAY_NAME_LENGTH,
    );
    validator.check_text("gym", &update.gym, limits::GYM_LENGTH);
    validator.check_integer("defaultRestSec", update.default_rest_sec, limits::REST_SEC);
    validator.into_result()
}

fn is_handle_character(character: char) -> bool {
    character.is_ascii_alphanumeric() || character == '_'
}
