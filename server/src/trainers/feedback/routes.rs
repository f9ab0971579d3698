use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use uuid::Uuid;

use super::queries;
use super::types::{NewFeedback, SessionFeedbackList};
use crate::activity::queries::record_activity;
use crate::activity::types::{ActivityKind, NewActivity};
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path};
use crate::limits;
use crate::trainers::links::queries::lock_active_links;
use crate::validation::{Validator, trim_text};

/// List the feedback on a session: all of it for the session's owner, their own for the trainer.
#[utoipa::path(
    get,
    path = "/sessions/{id}/feedback",
    tag = "trainers",
    responses((status = OK, body = SessionFeedbackList))
)]
pub async fn list_session_feedback(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<SessionFeedbackList>> {
    queries::require_session_owner(&mut connection, viewer.id, id).await?;
    let feedback = queries::list_feedback(&mut connection, viewer.id, id).await?;
    Ok(Json(SessionFeedbackList { feedback }))
}

/// Add feedback to a client's session. Idempotent.
#[utoipa::path(
    post,
    path = "/sessions/{id}/feedback",
    tag = "trainers",
    responses((status = NO_CONTENT))
)]
pub async fn add_session_feedback(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Json(mut feedback): Json<NewFeedback>,
) -> ApiResult<StatusCode> {
    trim_text(&mut feedback.body);
    let mut validator = Validator::default();
    validator.check_text("body", &feedback.body, limits::FEEDBACK_LENGTH);
    validator.into_result()?;

    let mut transaction = pool.begin().await?;
    let client_id = queries::require_session_owner(&mut transaction, viewer.id, id).await?;
    lock_active_links(&mut transaction, viewer.id, &[client_id]).await?;
    if queries::insert_feedback(&mut transaction, viewer.id, id, &feedback).await? {
        let activity = NewActivity {
            feedback_id: Some(feedback.id),
            ..NewActivity::new(ActivityKind::Feedback, viewer.id, client_id)
        };
        record_activity(&mut *transaction, activity).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Delete feedback that the viewer gave to an active client.
#[utoipa::path(
    delete,
    path = "/trainer/feedback/{id}",
    tag = "trainers",
    responses((status = NO_CONTENT))
)]
pub async fn delete_session_feedback(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut connection = pool.acquire().await?;
    if !queries::delete_feedback(&mut connection, viewer.id, id).await? {
        return Err(ApiError::NotFound);
    }
    Ok(StatusCode::NO_CONTENT)
}
