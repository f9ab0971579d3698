use anyhow::{Context, ensure};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::reports::types::ReportTarget;
use crate::sync::writer::RecordWriter;

pub async fn remove_post(connection: &mut PgConnection, post_id: Uuid) -> anyhow::Result<String> {
    mark_record_removed(connection, post_id).await?;
    let result = sqlx::query!(
        "update posts set removed_at = coalesce(removed_at, now()) where id = $1",
        post_id,
    )
    .execute(&mut *connection)
    .await?;
    ensure!(result.rows_affected() > 0, "no post has id {post_id}");
    sqlx::query!("select refresh_post_visibility($1)", &[post_id])
        .execute(&mut *connection)
        .await?;
    resolve_reports(connection, ReportTarget::Post, post_id).await?;
    Ok(format!("Removed post {post_id}."))
}

pub async fn remove_workout(
    connection: &mut PgConnection,
    workout_id: Uuid,
) -> anyhow::Result<String> {
    let owner_id = sqlx::query_scalar!("select owner_id from workouts where id = $1", workout_id)
        .fetch_optional(&mut *connection)
        .await?
        .with_context(|| format!("no workout has id {workout_id}"))?;
    // A concurrent push could otherwise add a post that misses the removal.
    RecordWriter::lock(connection, owner_id).await?;
    mark_record_removed(connection, workout_id).await?;
    sqlx::query!(
        "update workouts set removed_at = coalesce(removed_at, now()) where id = $1",
        workout_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "select refresh_post_visibility(array(select id from posts where workout_id = $1))",
        workout_id,
    )
    .execute(&mut *connection)
    .await?;
    resolve_reports(connection, ReportTarget::Workout, workout_id).await?;
    Ok(format!("Removed workout {workout_id}."))
}

pub async fn remove_comment(
    connection: &mut PgConnection,
    comment_id: Uuid,
) -> anyhow::Result<String> {
    let result = sqlx::query!("delete from comments where id = $1", comment_id)
        .execute(&mut *connection)
        .await?;
    ensure!(result.rows_affected() > 0, "no comment has id {comment_id}");
    resolve_reports(connection, ReportTarget::Comment, comment_id).await?;
    Ok(format!("Removed comment {comment_id}."))
}

async fn resolve_reports(
    connection: &mut PgConnection,
    target: ReportTarget,
    target_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        update reports set resolved_at = now()
        where target = $1 and target_id = $2 and resolved_at is null
        ",
        target as ReportTarget,
        target_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Makes a removal outlast the row in `posts` or `workouts`, which a deletion by its owner drops.
async fn mark_record_removed(connection: &mut PgConnection, record_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "update sync_records set removed_at = coalesce(removed_at, now()) where id = $1",
        record_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
