use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use uuid::Uuid;

use super::queries;
use super::types::{Comment, CommentPage, NewComment};
use crate::activity::queries::record_activity;
use crate::activity::types::{ActivityKind, NewActivity};
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path, Query};
use crate::limits;
use crate::pagination::PageParams;
use crate::posts::queries::require_visible_post;
use crate::validation::{Validator, reject_field, trim_text};

/// List the comments on a post, newest first, 20 per page.
#[utoipa::path(
    get,
    path = "/posts/{id}/comments",
    tag = "comments",
    params(PageParams),
    responses((status = OK, body = CommentPage))
)]
pub async fn list_comments(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<CommentPage>> {
    require_visible_post(&mut *connection, viewer.id, id).await?;
    let comments = queries::list_comments(&mut *connection, viewer.id, id, page.cursor()).await?;
    Ok(Json(comments))
}

/// Comment on a post.
///
/// Idempotent: a repeated comment id returns the stored comment.
#[utoipa::path(
    post,
    path = "/posts/{id}/comments",
    tag = "comments",
    responses((status = OK, body = Comment))
)]
pub async fn create_comment(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Json(mut request): Json<NewComment>,
) -> ApiResult<Json<Comment>> {
    viewer.require_handle()?;
    trim_text(&mut request.body);
    let mut validator = Validator::default();
    validator.check_text("body", &request.body, limits::COMMENT_LENGTH);
    validator.into_result()?;

    let mut transaction = pool.begin().await?;
    let post = require_visible_post(&mut *transaction, viewer.id, id).await?;
    if queries::insert_comment(&mut *transaction, viewer.id, post.id, &request).await? {
        let activity = NewActivity {
            post_id: Some(post.id),
            comment_id: Some(request.id),
            ..NewActivity::new(ActivityKind::Comment, viewer.id, post.author.id)
        };
        record_activity(&mut *transaction, activity).await?;
    }
    let comment = queries::find_own_comment(&mut *transaction, viewer.id, post.id, request.id)
        .await?
        .ok_or_else(|| reject_field("id", "belongs to another comment"))?;
    transaction.commit().await?;
    Ok(Json(comment))
}

/// Delete a comment that the viewer wrote, or that is on the viewer's post. Idempotent.
#[utoipa::path(delete, path = "/comments/{id}", tag = "comments", responses((status = NO_CONTENT)))]
pub async fn delete_comment(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !queries::delete_comment(&pool, viewer.id, id).await? {
        return Err(ApiError::NotFound);
    }
    Ok(StatusCode::NO_CONTENT)
}
