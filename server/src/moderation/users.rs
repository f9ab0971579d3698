use anyhow::ensure;
use sqlx::PgConnection;
use uuid::Uuid;

/// Also resolves every report of the user and of their content.
pub async fn suspend_user(connection: &mut PgConnection, user_id: Uuid) -> anyhow::Result<String> {
    let result = sqlx::query!(
        "update users set suspended_at = coalesce(suspended_at, now()) where id = $1",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    ensure!(result.rows_affected() > 0, "no user has id {user_id}");
    sqlx::query!(
        "update reports set resolved_at = now() where reported_user_id = $1 and resolved_at is null",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(format!("Suspended user {user_id}."))
}

pub async fn reinstate_user(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> anyhow::Result<String> {
    let result = sqlx::query!(
        "update users set suspended_at = null where id = $1",
        user_id
    )
    .execute(connection)
    .await?;
    ensure!(result.rows_affected() > 0, "no user has id {user_id}");
    Ok(format!("Reinstated user {user_id}."))
}
