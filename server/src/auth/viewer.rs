//! Authentication of requests by their bearer token.

use axum::extract::{FromRequestParts, Request, State};
use axum::http::request::Parts;
use axum::http::{HeaderMap, header};
use axum::middleware::Next;
use axum::response::Response;
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::access_token::{TokenHash, hash_access_token};
use super::connection::ReadConnection;
use super::queries;
use crate::error::{ApiError, ApiResult};

/// The requesting user.
#[derive(Clone, Copy)]
pub struct Viewer {
    pub id: Uuid,
    pub token_hash: TokenHash,
    has_handle: bool,
}

impl Viewer {
    /// Guards an action that shows the viewer's profile to another user.
    pub fn require_handle(&self) -> ApiResult<()> {
        if self.has_handle {
            Ok(())
        } else {
            Err(ApiError::ProfileIncomplete)
        }
    }
}

impl<S: Sync> FromRequestParts<S> for Viewer {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        parts
            .extensions
            .get()
            .copied()
            .ok_or(ApiError::Unauthorized)
    }
}

/// Middleware that responds with 401, or makes the [`Viewer`] available to the handler.
pub async fn authenticate_request(
    State(pool): State<PgPool>,
    mut request: Request,
    next: Next,
) -> ApiResult<Response> {
    let access_token = get_bearer_token(request.headers()).ok_or(ApiError::Unauthorized)?;
    let mut connection = pool.acquire().await?;
    let viewer = authenticate_token(&mut *connection, access_token).await?;
    request.extensions_mut().insert(viewer);
    if request.method().is_safe() {
        ReadConnection(connection).attach_to_request(&mut request);
    } else {
        // A client that sends its body slowly must not hold a connection.
        drop(connection);
    }
    Ok(next.run(request).await)
}

pub async fn authenticate_token(
    executor: impl PgExecutor<'_>,
    access_token: &str,
) -> ApiResult<Viewer> {
    let token_hash = hash_access_token(access_token);
    let status = queries::find_account_status(executor, &token_hash)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    Ok(Viewer {
        id: status.require_usable_account()?,
        token_hash,
        has_handle: status.has_handle,
    })
}

fn get_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let authorization = headers.get(header::AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = authorization.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then_some(token)
}
