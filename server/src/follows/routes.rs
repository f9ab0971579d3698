use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use uuid::Uuid;

use super::queries;
use super::types::{FollowResponse, FollowState, NewFollow};
use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::http::extract::{Json, Path};
use crate::users::queries::{lock_user_pair, require_visible_profile};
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
    let needs_approval =
        followee.approves_followers && followee.follow_state != FollowState::Following;
    let follow_state = if needs_approval {
        queries::insert_follow_request(&mut transaction, viewer.id, followee_id).await?;
        FollowState::Requested
    } else {
        queries::insert_follow(&mut transaction, viewer.id, followee_id).await?;
        FollowState::Following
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
