use std::collections::HashSet;

use anyhow::anyhow;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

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
        on conflict (id) do update set last_referenced_at = now()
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
