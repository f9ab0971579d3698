use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use uuid::Uuid;

use super::queries;
use crate::activity::queries::record_activity;
use crate::activity::types::{ActivityKind, NewActivity};
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::pagination::PageParams;
use crate::posts::queries::require_visible_post;
use crate::users::lists::UserPage;

/// Like a post. Idempotent.
#[utoipa::path(put, path = "/posts/{id}/like", tag = "likes", responses((status = NO_CONTENT)))]
pub async fn like_post(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    viewer.require_handle()?;
    let mut transaction = pool.begin().await?;
    let post = require_visible_post(&mut *transaction, viewer.id, id).await?;
    if queries::insert_like(&mut *transaction, viewer.id, id).await? {
        let activity = NewActivity {
            post_id: Some(id),
            ..NewActivity::new(ActivityKind::Like, viewer.id, post.author.id)
        };
        record_activity(&mut *transaction, activity).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Remove the viewer's like from a post. Idempotent.
#[utoipa::path(delete, path = "/posts/{id}/like", tag = "likes", responses((status = NO_CONTENT)))]
pub async fn unlike_post(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    queries::delete_like(&pool, viewer.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// List the users who like a post, newest like first, 20 per page.
#[utoipa::path(
    get,
    path = "/posts/{id}/likes",
    tag = "likes",
    params(PageParams),
    responses((status = OK, body = UserPage))
)]
pub async fn list_likes(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<UserPage>> {
    require_visible_post(&mut *connection, viewer.id, id).await?;
    let users = queries::list_likes(&mut *connection, viewer.id, id, page.cursor()).await?;
    Ok(Json(users))
}
