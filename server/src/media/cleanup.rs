//! The jobs that delete media.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use crate::jobs::{JobContext, begin_exclusive_transaction};
use crate::storage::{ObjectKey, ObjectStorage};

/// Lists the bucket instead of the table, because an upload URL can still be used after its media
/// has been processed or deleted.
pub async fn delete_abandoned_uploads(
    context: &JobContext,
    uploaded_before: DateTime<Utc>,
) -> anyhow::Result<()> {
    let storage = &context.storage;
    for media_id in storage.list_staged_media_ids(uploaded_before).await? {
        let is_processing = sqlx::query_scalar!(
            r#"select exists (select from media where id = $1 and status = 'processing') as "exists!""#,
            media_id,
        )
        .fetch_one(&context.pool)
        .await?;
        if !is_processing {
            storage.delete_object(ObjectKey::Staging(media_id)).await?;
        }
    }
    Ok(())
}

pub async fn delete_unused_media(
    context: &JobContext,
    unreferenced_before: DateTime<Utc>,
) -> anyhow::Result<()> {
    update_unreferenced_since(&context.pool).await?;
    let media_ids = sqlx::query_scalar!(
        "select id from media where unreferenced_since < $1",
        unreferenced_before,
    )
    .fetch_all(&context.pool)
    .await?;

    for media_id in media_ids {
        let mut transaction = begin_exclusive_transaction(&context.pool, media_id).await?;
        // The condition is repeated, because a push that names the media clears the column.
        let result = sqlx::query!(
            "delete from media where id = $1 and unreferenced_since < $2",
            media_id,
            unreferenced_before,
        )
        .execute(&mut *transaction)
        .await?;
        if result.rows_affected() > 0 {
            delete_objects(&context.storage, media_id).await?;
        }
        transaction.commit().await?;
    }
    Ok(())
}

/// A row is deleted only with its objects, so a later call continues after a storage failure.
pub async fn delete_media_of_owner(context: &JobContext, owner_id: Uuid) -> anyhow::Result<()> {
    let media_ids = sqlx::query_scalar!("select id from media where owner_id = $1", owner_id)
        .fetch_all(&context.pool)
        .await?;
    for media_id in media_ids {
        let mut transaction = begin_exclusive_transaction(&context.pool, media_id).await?;
        delete_objects(&context.storage, media_id).await?;
        sqlx::query!("delete from media where id = $1", media_id)
            .execute(&mut *transaction)
            .await?;
        transaction.commit().await?;
    }
    Ok(())
}

async fn delete_objects(storage: &ObjectStorage, media_id: Uuid) -> anyhow::Result<()> {
    storage.delete_object(ObjectKey::Staging(media_id)).await?;
    storage.delete_object(ObjectKey::Served(media_id)).await
}

async fn update_unreferenced_since(pool: &PgPool) -> sqlx::Result<()> {
    let mut transaction = begin_exclusive_transaction(pool, "media_references").await?;
    sqlx::query!(
        "
        update media set unreferenced_since = now()
        where unreferenced_since is null
            and not exists (select from media_references where media_id = media.id)
        "
    )
    .execute(&mut *transaction)
    .await?;
    // Corrects the media that gained a reference while the first statement ran.
    sqlx::query!(
        "
        update media set unreferenced_since = null
        where unreferenced_since is not null
            and exists (select from media_references where media_id = media.id)
        "
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}
