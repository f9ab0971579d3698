use super::queries::{list_following_posts, list_latest_posts};
use super::types::{FeedPage, FeedParams, FeedScope};
use crate::auth::connection::ReadConnection;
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
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Query(params): Query<FeedParams>,
) -> ApiResult<Json<FeedPage>> {
    let cursor = params.cursor.unwrap_or(Cursor::START);
    let rows = match params.scope.unwrap_or_default() {
        FeedScope::Following => list_following_posts(&mut *connection, viewer.id, cursor).await?,
        FeedScope::Latest => list_latest_posts(&mut *connection, viewer.id, cursor).await?,
    };
    Ok(Json(rows.into()))
}
