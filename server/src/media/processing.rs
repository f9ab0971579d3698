//! The job that checks a staged upload and writes the served object.

use sqlx::PgConnection;
use uuid::Uuid;

use super::sanitize::{ProcessingError, SanitizedFile, sanitize_file};
use super::types::{MediaFailureReason, MediaKind};
use crate::jobs::{JobContext, begin_exclusive_transaction};
use crate::storage::{ObjectKey, ObjectStorage};

pub async fn process_media(context: &JobContext, media_id: Uuid) -> anyhow::Result<()> {
    let mut transaction = begin_exclusive_transaction(&context.pool, media_id).await?;
    let Some(kind) = find_kind_in_processing(&mut transaction, media_id).await? else {
        return Ok(());
    };
    let staging_key = ObjectKey::Staging(media_id);
    match write_served_object(&context.storage, media_id, kind).await {
        Ok(file) => {
            mark_ready(&mut transaction, media_id, file.duration_sec).await?;
            // Committed first, so that a crash cannot leave processing media without its upload.
            transaction.commit().await?;
            context.storage.delete_object(staging_key).await
        }
        Err(ProcessingError::Rejected(reason)) => {
            // Deleted first, because the owner may upload again as soon as the failure commits.
            context.storage.delete_object(staging_key).await?;
            mark_failed(&mut transaction, media_id, reason).await?;
            Ok(transaction.commit().await?)
        }
        Err(ProcessingError::Internal(error)) => Err(error),
    }
}

async fn write_served_object(
    storage: &ObjectStorage,
    media_id: Uuid,
    kind: MediaKind,
) -> Result<SanitizedFile, ProcessingError> {
    let file = storage
        .download_object(ObjectKey::Staging(media_id))
        .await?
        .ok_or(MediaFailureReason::UploadMissing)?;
    let sanitized = sanitize_file(file.path().to_owned(), kind).await?;
    let served_key = ObjectKey::Served(media_id);
    storage
        .upload_object(served_key, file.path(), sanitized.content_type)
        .await?;
    Ok(sanitized)
}

async fn find_kind_in_processing(
    connection: &mut PgConnection,
    media_id: Uuid,
) -> sqlx::Result<Option<MediaKind>> {
    sqlx::query_scalar!(
        r#"select kind as "kind!: MediaKind" from media where id = $1 and status = 'processing'"#,
        media_id,
    )
    .fetch_optional(connection)
    .await
}

async fn mark_ready(
    connection: &mut PgConnection,
    media_id: Uuid,
    duration_sec: Option<i32>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update media set status = 'ready', duration_sec = $2 where id = $1",
        media_id,
        duration_sec,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn mark_failed(
    connection: &mut PgConnection,
    media_id: Uuid,
    reason: MediaFailureReason,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update media set status = 'failed', failure_reason = $2 where id = $1",
        media_id,
        reason as MediaFailureReason,
    )
    .execute(connection)
    .await?;
    Ok(())
}
