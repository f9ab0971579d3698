use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;

use super::queries::insert_report;
use super::targets::find_visible_target;
use super::types::NewReport;
use crate::auth::viewer::Viewer;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::Json;
use crate::jobs::{Job, enqueue_job};
use crate::limits;
use crate::validation::{Validator, reject_field, trim_optional_text};

/// Report another user's profile, post, comment or workout to the moderator.
///
/// Repeating the request has no effect while the viewer's report of the target is unresolved.
#[utoipa::path(post, path = "/reports", tag = "reports", responses((status = NO_CONTENT)))]
pub async fn create_report(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Json(mut report): Json<NewReport>,
) -> ApiResult<StatusCode> {
    viewer.require_handle()?;
    trim_optional_text(&mut report.details);
    let mut validator = Validator::default();
    validator.check_text("details", &report.details, limits::DESCRIPTION_LENGTH);
    validator.into_result()?;

    let mut transaction = pool.begin().await?;
    let snapshot =
        find_visible_target(&mut transaction, viewer.id, report.target, report.target_id)
            .await?
            .ok_or(ApiError::NotFound)?;
    if snapshot.owner_id == viewer.id {
        return Err(reject_field("targetId", "must not belong to the viewer"));
    }
    if let Some(report_id) = insert_report(&mut *transaction, viewer.id, &report, &snapshot).await?
    {
        enqueue_job(&mut transaction, Job::MailReport { report_id }).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
