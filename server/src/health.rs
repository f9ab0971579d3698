use axum::extract::State;
use axum::http::StatusCode;
use sqlx::{Connection, PgPool};

use crate::error::{ApiError, ApiResult};

/// Check that the server can reach its database.
#[utoipa::path(
    get,
    path = "/health",
    tag = "health",
    security(()),
    responses((status = NO_CONTENT))
)]
pub async fn get_health(State(pool): State<PgPool>) -> ApiResult<StatusCode> {
    let ping = async { pool.acquire().await?.ping().await };
    ping.await
        .map_err(|error| ApiError::ServiceUnavailable(error.into()))?;
    Ok(StatusCode::NO_CONTENT)
}
