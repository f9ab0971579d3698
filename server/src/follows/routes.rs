use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use uuid::Uuid;

use super::requests::accept_requests;
use super::types::{FollowResponse, FollowState, NewFollow};
use super::{lists, queries};
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path, Query};
use crate::pagination::PageParams;
use crate::users::lists::UserPage;
use crate::users::queries::{lock_user_pair, require_visible_profile, require_visible_user};
use crate::validation::reject_field;

/// Follow a user, or send a request if they approve their followers. Idempotent.
#[utoipa::path(
    post,
    path = "/follows",
    tag = "follows",
    responses((status = OK, body = FollowResponse))
)]
pub async fn follow_user(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Json(request): Json<NewFollow>,
) -> ApiResult<Json<FollowResponse>> {
    let followee_id = request.followee_id;
    viewer.require_handle()?;
    if followee_id == viewer.id {
        return Err(reject_field("followeeId", "must not be the viewer's id"));
    }

    let mut transaction = pool.begin().await?;
    lock_user_pair(&mut transaction, viewer.id, followee_id).await?;
    let followee = require_visible_profile(&mut *transaction, viewer.id, followee_id).await?;
    let follow_state = match (followee.follow_state, followee.approves_followers) {
        (FollowState::Following, _) | (FollowState::Requested, true) => followee.follow_state,
        (FollowState::None, true) => {
            queries::insert_follow_request(&mut transaction, viewer.id, followee_id).await?;
            FollowState::Requested
        }
        (_, false) => {
            queries::insert_follow(&mut transaction, viewer.id, followee_id).await?;
            FollowState::Following
        }
    };
    transaction.commit().await?;
    Ok(Json(FollowResponse { follow_state }))
}

/// Stop following the user `id`, or withdraw the request to follow them. Idempotent.
#[utoipa::path(delete, path = "/follows/{id}", tag = "follows", responses((status = NO_CONTENT)))]
pub async fn unfollow_user(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = pool.begin().await?;
    lock_user_pair(&mut transaction, viewer.id, id).await?;
    queries::delete_follow_and_request(&mut transaction, viewer.id, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Remove the user `id` from the viewer's followers. Idempotent.
#[utoipa::path(delete, path = "/followers/{id}", tag = "follows", responses((status = NO_CONTENT)))]
pub async fn remove_follower(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = pool.begin().await?;
    lock_user_pair(&mut transaction, viewer.id, id).await?;
    queries::delete_follow_and_request(&mut transaction, id, viewer.id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// List a user's followers, newest follow first, 20 per page.
#[utoipa::path(
    get,
    path = "/users/{id}/followers",
    tag = "follows",
    params(PageParams),
    responses((status = OK, body = UserPage))
)]
pub async fn list_followers(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<UserPage>> {
    require_visible_user(&mut *connection, viewer.id, id).await?;
    let users = lists::list_followers(&mut *connection, viewer.id, id, page.cursor()).await?;
    Ok(Json(users))
}

/// List the users whom a user follows, newest follow first, 20 per page.
#[utoipa::path(
    get,
    path = "/users/{id}/following",
    tag = "follows",
    params(PageParams),
    responses((status = OK, body = UserPage))
)]
pub async fn list_followees(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<UserPage>> {
    require_visible_user(&mut *connection, viewer.id, id).await?;
    let users = lists::list_followees(&mut *connection, viewer.id, id, page.cursor()).await?;
    Ok(Json(users))
}

/// List the users who have requested to follow the viewer, newest request first, 20 per page.
#[utoipa::path(
    get,
    path = "/follow-requests",
    tag = "follows",
    params(PageParams),
    responses((status = OK, body = UserPage))
)]
pub async fn list_follow_requests(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<UserPage>> {
    let users = lists::list_follow_requests(&mut *connection, viewer.id, page.cursor()).await?;
    Ok(Json(users))
}

/// Accept the follow request of the user `id`.
///
/// Idempotent. Responds with 404 if the request was withdrawn.
#[utoipa::path(
    post,
    path = "/follow-requests/{id}/accept",
    tag = "follows",
    responses((status = NO_CONTENT))
)]
pub async fn accept_follow_request(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = pool.begin().await?;
    lock_user_pair(&mut transaction, viewer.id, id).await?;
    accept_requests(&mut transaction, viewer.id, &[id]).await?;
    let requester = require_visible_profile(&mut *transaction, viewer.id, id).await?;
    if !requester.follows_viewer {
        return Err(ApiError::NotFound);
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Decline the follow request of the user `id`, who is not notified. Idempotent.
#[utoipa::path(
    delete,
    path = "/follow-requests/{id}",
    tag = "follows",
    responses((status = NO_CONTENT))
)]
pub async fn decline_follow_request(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = pool.begin().await?;
    lock_user_pair(&mut transaction, viewer.id, id).await?;
    queries::delete_follow_request(&mut transaction, id, viewer.id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
