use axum::extract::State;
use axum::http::StatusCode;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::jobs::{Job, enqueue_job};

/// Delete the viewer's account.
///
/// At once, every token of the account gets 401 `account_deleted`, its profile and content are
/// hidden, and its trainer links end. A job then removes its data. Sign-in gets `account_deleted`
/// until the job has finished, and afterwards creates a new account.
#[utoipa::path(delete, path = "/me", tag = "accounts", responses((status = NO_CONTENT)))]
pub async fn delete_account(State(pool): State<PgPool>, viewer: Viewer) -> ApiResult<StatusCode> {
    let mut transaction = pool.begin().await?;
    // A join locks the user's row too, so no link can start between these two statements.
    mark_account_deleted(&mut transaction, viewer.id).await?;
    end_trainer_links(&mut transaction, viewer.id).await?;
    enqueue_job(&mut transaction, Job::PurgeAccount { user_id: viewer.id }).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Authentication and the access rules read `deleted_at`, and a trigger on it closes sockets.
async fn mark_account_deleted(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("update users set deleted_at = now() where id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}

async fn end_trainer_links(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "
        update trainer_links set state = 'ended', ended_at = now()
        where (trainer_id = $1 or client_id = $1) and state <> 'ended'
        ",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
