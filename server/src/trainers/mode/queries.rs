use sqlx::PgExecutor;
use uuid::Uuid;

/// Trainer mode is on if and only if `bio` is set. Locks the user's row.
pub async fn set_trainer_bio(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    bio: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update users set trainer_bio = $2::text, is_trainer = $2 is not null where id = $1",
        user_id,
        bio,
    )
    .execute(executor)
    .await?;
    Ok(())
}
