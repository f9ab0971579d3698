use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::{NewFeedback, SessionFeedback};
use crate::error::{ApiError, ApiResult};
use crate::users::types::UserSummary;

pub async fn require_session_owner(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    session_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        r#"select user_id as "user_id!" from visible_sessions($1) where id = $2"#,
        viewer_id,
        session_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}

pub async fn list_feedback(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    session_id: Uuid,
) -> sqlx::Result<Vec<SessionFeedback>> {
    sqlx::query!(
        r#"
        select feedback.id as "id!", feedback.body as "body!", feedback.created_at as "created_at!",
            build_user_summary(trainer) as "trainer!: Json<UserSummary>"
        from visible_session_feedback($1) feedback
        join visible_users($1) trainer on trainer.id = feedback.trainer_id
        where feedback.session_id = $2
        order by feedback.created_at, feedback.id
        "#,
        viewer_id,
        session_id,
    )
    .map(|row| SessionFeedback {
        id: row.id,
        trainer: row.trainer.0,
        body: row.body,
        created_at: row.created_at.into(),
    })
    .fetch_all(connection)
    .await
}

/// Returns false if feedback with that id exists.
pub async fn insert_feedback(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    session_id: Uuid,
    feedback: &NewFeedback,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "
        insert into session_feedback (id, session_id, trainer_id, body) values ($1, $2, $3, $4)
        on conflict (id) do nothing
        ",
        feedback.id,
        session_id,
        trainer_id,
        feedback.body,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Returns false if the trainer has no such feedback for an active client.
pub async fn delete_feedback(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    feedback_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "
        delete from session_feedback
        where trainer_id = $1 and id = (select id from visible_session_feedback($1) where id = $2)
        ",
        trainer_id,
        feedback_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}
