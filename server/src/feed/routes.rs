use axum::extract::State;
use sqlx::PgPool;

use super::queries::{list_following_posts, list_latest_posts};
use super::types::{FeedPage, FeedParams, FeedScope};
use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::http::extract::{Json, Query};
use crate::pagination::Cursor;

/// List posts, newest first, 20 per page.
#[utoipa::path(
    get,
    path = "/feed",
    tag = "feed",
    params(FeedParams),
    responses((status = OK, body = FeedPage))
)]
pub async fn list_feed_posts(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Query(params): Query<FeedParams>,
) -> ApiResult<Json<FeedPage>> {
    let cursor = params.cursor.unwrap_or(Cursor::START);
    let rows = match params.scope.unwrap_or_default() {
        FeedScope::Following => list_following_posts(&pool, viewer.id, cursor).await?,
        FeedScope::Latest => list_latest_posts(&pool, viewer.id, cursor).await?,
    };
    Ok(Json(rows.into()))
}
