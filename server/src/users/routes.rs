use axum::extract::State;
use sqlx::PgPool;
use uuid::Uuid;

use super::queries::require_visible_profile;
use super::types::UserProfile;
use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::http::extract::{Json, Path};

/// Get a user's profile and the viewer's relation to them.
#[utoipa::path(
    get,
    path = "/users/{id}",
    tag = "users",
    responses((status = OK, body = UserProfile))
)]
pub async fn get_user_profile(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<UserProfile>> {
    Ok(Json(require_visible_profile(&pool, viewer.id, id).await?))
}
