use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use uuid::Uuid;

use super::queries;
use super::types::{BlockedUserPage, NewBlock};
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::{ApiError, ApiResult};
use crate::follows::queries::delete_follow_and_request;
use crate::http::extract::{Json, Path, Query};
use crate::pagination::PageParams;
use crate::users::queries::lock_user_pair;
use crate::validation::reject_field;

/// Block a user.
///
/// Ends the follows, follow requests and trainer links between the two users, in both directions.
/// Idempotent.
#[utoipa::path(post, path = "/blocks", tag = "blocks", responses((status = NO_CONTENT)))]
pub async fn block_user(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Json(request): Json<NewBlock>,
) -> ApiResult<StatusCode> {
    let blocked_id = request.blocked_id;
    if blocked_id == viewer.id {
        return Err(reject_field("blockedId", "must not be the viewer's id"));
    }

    let mut transaction = pool.begin().await?;
    lock_user_pair(&mut transaction, viewer.id, blocked_id).await?;
    if !queries::is_active_user(&mut *transaction, blocked_id).await? {
        return Err(ApiError::NotFound);
    }
    queries::insert_block(&mut transaction, viewer.id, blocked_id).await?;
    delete_follow_and_request(&mut transaction, viewer.id, blocked_id).await?;
    delete_follow_and_request(&mut transaction, blocked_id, viewer.id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Remove the viewer's block of the user `id`. Restores no follow or trainer link. Idempotent.
#[utoipa::path(delete, path = "/blocks/{id}", tag = "blocks", responses((status = NO_CONTENT)))]
pub async fn unblock_user(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = pool.begin().await?;
    lock_user_pair(&mut transaction, viewer.id, id).await?;
    queries::delete_block(&mut transaction, viewer.id, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// List the users whom the viewer has blocked, newest block first, 20 per page.
#[utoipa::path(
    get,
    path = "/blocks",
    tag = "blocks",
    params(PageParams),
    responses((status = OK, body = BlockedUserPage))
)]
pub async fn list_blocked_users(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<BlockedUserPage>> {
    let users = queries::list_blocked_users(&mut *connection, viewer.id, page.cursor()).await?;
    Ok(Json(users))
}
