use std::sync::Arc;

use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;

use super::access_token::{generate_access_token, hash_access_token};
use super::id_token::IdTokenVerifier;
use super::queries;
use super::types::{SignInRequest, SignInResponse};
use super::viewer::Viewer;
use crate::accounts::queries::fetch_account;
use crate::error::ApiResult;
use crate::http::extract::Json;

/// Exchange an ID token for an access token.
///
/// The first sign-in of an issuer and subject creates the account.
#[utoipa::path(
    post,
    path = "/auth/signin",
    tag = "auth",
    security(()),
    responses((status = OK, body = SignInResponse))
)]
pub async fn sign_in(
    State(pool): State<PgPool>,
    State(verifier): State<Arc<IdTokenVerifier>>,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let identity = verifier.verify_token(&request.id_token).await?;
    let user_id = queries::upsert_user(&pool, &identity)
        .await?
        .require_usable_account()?;

    let access_token = generate_access_token();
    queries::insert_access_token(&pool, user_id, &hash_access_token(&access_token)).await?;
    let account = fetch_account(&pool, user_id).await?;
    Ok(Json(SignInResponse {
        access_token,
        account,
    }))
}

/// Revoke the access token of this request.
#[utoipa::path(post, path = "/auth/signout", tag = "auth", responses((status = NO_CONTENT)))]
pub async fn sign_out(State(pool): State<PgPool>, viewer: Viewer) -> ApiResult<StatusCode> {
    queries::delete_access_token(&pool, &viewer.token_hash).await?;
    Ok(StatusCode::NO_CONTENT)
}
