use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;

use super::queries;
use super::types::{ActivityCounts, ActivityPage, ActivityReadRequest};
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::http::extract::{Json, Query};
use crate::pagination::{Cursor, PageParams, truncate_to_page};

/// List the viewer's activities, newest first, 20 per page.
///
/// Omits an activity whose actor or subject the viewer may no longer see.
#[utoipa::path(
    get,
    path = "/activity",
    tag = "activity",
    params(PageParams),
    responses((status = OK, body = ActivityPage))
)]
pub async fn list_activities(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<ActivityPage>> {
    let mut activities =
        queries::list_activities(&mut *connection, viewer.id, page.cursor()).await?;
    let next_cursor = truncate_to_page(&mut activities, |activity| {
        Cursor::from_date_time(activity.created_at.to_date_time(), activity.id)
    });
    Ok(Json(ActivityPage {
        activities,
        next_cursor,
    }))
}

/// Count the viewer's unread activities and pending follow requests.
#[utoipa::path(
    get,
    path = "/activity/counts",
    tag = "activity",
    responses((status = OK, body = ActivityCounts))
)]
pub async fn count_activities(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
) -> ApiResult<Json<ActivityCounts>> {
    Ok(Json(
        queries::count_activities(&mut *connection, viewer.id).await?,
    ))
}

/// Mark the viewer's activities as read, up to and including `newestCreatedAt`. Idempotent.
#[utoipa::path(post, path = "/activity/read", tag = "activity", responses((status = NO_CONTENT)))]
pub async fn mark_activities_read(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Json(request): Json<ActivityReadRequest>,
) -> ApiResult<StatusCode> {
    queries::mark_activities_read(&pool, viewer.id, request.newest_created_at).await?;
    Ok(StatusCode::NO_CONTENT)
}
