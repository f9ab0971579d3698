use std::collections::HashSet;

use anyhow::anyhow;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{Media, MediaKind};
use crate::error::{ApiError, ApiResult};
use crate::validation::reject_field;

/// Returns those of `media_ids` that belong to a user other than `owner_id`.
pub async fn find_foreign_media_ids(
    connection: &mut PgConnection,
    owner_id: Uuid,
    media_ids: &[Uuid],
) -> sqlx::Result<HashSet<Uuid>> {
    if media_ids.is_empty() {
        return Ok(HashSet::new());
    }
    let foreign_ids = sqlx::query_scalar!(
        "select id from media where id = any($2) and owner_id <> $1",
        owner_id,
        media_ids
    )
    .fetch_all(connection)
    .await?;
    Ok(HashSet::from_iter(foreign_ids))
}

/// Returns those of `media_ids` that were declared as videos.
pub async fn find_video_ids(
    connection: &mut PgConnection,
    media_ids: &[Uuid],
) -> sqlx::Result<HashSet<Uuid>> {
    if media_ids.is_empty() {
        return Ok(HashSet::new());
    }
    let video_ids = sqlx::query_scalar!(
        "select id from media where id = any($1) and kind = 'video'",
        media_ids
    )
    .fetch_all(connection)
    .await?;
    Ok(HashSet::from_iter(video_ids))
}

/// Whether an exercise of `owner_id` lists `media_id` together with other media.
pub async fn is_listed_with_other_media(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    media_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"
        select exists (
            select from exercises
            where owner_id = $1 and $2 = any(media_ids) and cardinality(media_ids) > 1
        ) as "exists!"
        "#,
        owner_id,
        media_id,
    )
    .fetch_one(executor)
    .await
}

/// Creates the missing rows of `media_ids` for `owner_id`. Fails if a concurrent transaction
/// created one for another user.
pub async fn claim_media(
    connection: &mut PgConnection,
    owner_id: Uuid,
    media_ids: HashSet<Uuid>,
) -> ApiResult<()> {
    if media_ids.is_empty() {
        return Ok(());
    }
    let media_ids = Vec::from_iter(media_ids);
    let result = sqlx::query!(
        "
        insert into media (id, owner_id)
        select unnest($2::uuid[]), $1
        on conflict (id) do update set unreferenced_since = null
        where media.owner_id = excluded.owner_id
        ",
        owner_id,
        &media_ids,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() != media_ids.len() as u64 {
        return Err(anyhow!("another user concurrently created one of media {media_ids:?}").into());
    }
    Ok(())
}

/// Like [`claim_media`] for one id from a request. Rejects `field` if it is another user's media.
pub async fn claim_media_id(
    connection: &mut PgConnection,
    owner_id: Uuid,
    field: &str,
    media_id: Uuid,
) -> ApiResult<()> {
    let foreign_ids = find_foreign_media_ids(connection, owner_id, &[media_id]).await?;
    if !foreign_ids.is_empty() {
        return Err(reject_foreign_media(field, media_id));
    }
    claim_media(connection, owner_id, HashSet::from([media_id])).await
}

pub fn reject_foreign_media(field: &str, media_id: Uuid) -> ApiError {
    reject_field(
        field,
        format!("must not name another user's media, got {media_id}"),
    )
}

pub async fn require_visible_media(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    media_id: Uuid,
) -> ApiResult<Media> {
    sqlx::query_as!(
        Media,
        r#"
        select id as "id!", owner_id as "owner_id!", status as "status!: _", kind as "kind: _",
            duration_sec, failure_reason as "failure_reason: _",
            case when status = 'ready' then id end as "url: _"
        from visible_media($1)
        where id = $2
        "#,
        viewer_id,
        media_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)
}

/// Has no effect on media that is processing or ready.
pub async fn mark_uploading(
    executor: impl PgExecutor<'_>,
    media_id: Uuid,
    kind: MediaKind,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        update media set status = 'uploading', kind = $2, failure_reason = null
        where id = $1 and status in ('uploading', 'failed')
        ",
        media_id,
        kind as MediaKind,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns false, without effect, unless `owner_id` has a requested upload of `media_id`.
pub async fn mark_processing(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    media_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "
        update media set status = 'processing'
        where owner_id = $1 and id = $2 and status = 'uploading' and kind is not null
        ",
        owner_id,
        media_id,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}
