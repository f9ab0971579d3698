use uuid::Uuid;

use super::content;
use super::queries::{require_visible_profile, require_visible_user};
use super::types::UserProfile;
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::explore::types::ExplorePage;
use crate::feed::types::FeedPage;
use crate::http::extract::{Json, Path, Query};
use crate::pagination::PageParams;

/// Get a user's profile and the viewer's relation to them.
#[utoipa::path(
    get,
    path = "/users/{id}",
    tag = "users",
    responses((status = OK, body = UserProfile))
)]
pub async fn get_user_profile(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<UserProfile>> {
    Ok(Json(
        require_visible_profile(&mut *connection, viewer.id, id).await?,
    ))
}

/// List the posts of a user that the viewer may see, newest first, 20 per page.
#[utoipa::path(
    get,
    path = "/users/{id}/posts",
    tag = "users",
    params(PageParams),
    responses((status = OK, body = FeedPage))
)]
pub async fn list_user_posts(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<FeedPage>> {
    require_visible_user(&mut *connection, viewer.id, id).await?;
    let posts = content::list_posts(&mut *connection, viewer.id, id, page.cursor()).await?;
    Ok(Json(posts))
}

/// List the shared workouts of a user that the viewer may see, newest first, 20 per page.
#[utoipa::path(
    get,
    path = "/users/{id}/workouts",
    tag = "users",
    params(PageParams),
    responses((status = OK, body = ExplorePage))
)]
pub async fn list_user_workouts(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<ExplorePage>> {
    require_visible_user(&mut *connection, viewer.id, id).await?;
    let workouts =
        content::list_shared_workouts(&mut *connection, viewer.id, id, page.cursor()).await?;
    Ok(Json(workouts))
}
