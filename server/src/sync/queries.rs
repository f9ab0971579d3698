use std::collections::HashMap;

use anyhow::anyhow;
use serde::Serialize;
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{SyncRecord, VersionedRecord};
use crate::error::ApiResult;

/// A row of `sync_records`.
#[derive(Serialize)]
pub struct StoredRecord {
    pub id: Uuid,
    pub version: i64,
    pub content_version: i64,
    pub writer_device_id: Option<Uuid>,
    pub inherited_version: i64,
    pub document: SyncRecord,
}

impl StoredRecord {
    /// Returns the version of the last edit in the document by a writer other than `device_id`.
    pub fn get_other_writer_version(&self, device_id: Uuid) -> i64 {
        if self.writer_device_id == Some(device_id) {
            self.inherited_version
        } else {
            self.content_version
        }
    }
}

#[derive(Serialize)]
pub struct NewConflict {
    pub version: i64,
    pub media_ids: Vec<Uuid>,
    pub document: SyncRecord,
}

/// Creates the owner's counter if necessary, locks it, and returns its value.
pub async fn lock_counter(connection: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "
        insert into sync_counters (owner_id) values ($1)
        on conflict (owner_id) do update set version = sync_counters.version
        returning version
        ",
        owner_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns each of `ids` that exists, with its record if it belongs to `owner_id`.
pub async fn fetch_records(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<(Uuid, Option<StoredRecord>)>> {
    sqlx::query!(
        r#"
        select id, version, content_version, writer_device_id, inherited_version,
            case when owner_id = $1 then document end as "document: Json<SyncRecord>"
        from sync_records
        where id = any($2)
        "#,
        owner_id,
        ids,
    )
    .map(|row| {
        let own_record = row.document.map(|Json(document)| StoredRecord {
            id: row.id,
            version: row.version,
            content_version: row.content_version,
            writer_device_id: row.writer_device_id,
            inherited_version: row.inherited_version,
            document,
        });
        (row.id, own_record)
    })
    .fetch_all(executor)
    .await
}

pub async fn find_record(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<VersionedRecord>> {
    let row = fetch_records(executor, owner_id, &[id]).await?.pop();
    let stored = row.and_then(|(_, own_record)| own_record);
    Ok(stored.map(|stored| VersionedRecord {
        version: stored.version,
        record: stored.document,
    }))
}

/// Returns the workouts and posts whose projections derive from one of `ids`.
pub async fn list_dependent_ids(
    connection: &mut PgConnection,
    owner_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    // The last two branches scan the owner's rows, so they run only if an exercise changed.
    sqlx::query_scalar!(
        r#"
        with changed_exercises as (select from exercises where id = any($2))
        select id as "id!" from posts where post_type <> 'graph' and ref_id = any($2)
        union
        select id from posts where workout_id = any($2)
        union
        select id from posts
        where exists (select from changed_exercises) and author_id = $1 and exercise_ids && $2
        union
        select id from workouts
        where exists (select from changed_exercises) and owner_id = $1 and exercise_ids && $2
        "#,
        owner_id,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Stores `records` and `conflicts`, and sets the owner's counter to `version`. Fails if a
/// concurrent transaction created one of the records for another user.
pub async fn store_changes(
    connection: &mut PgConnection,
    owner_id: Uuid,
    version: i64,
    records: &[&StoredRecord],
    conflicts: &[NewConflict],
) -> ApiResult<()> {
    let result = sqlx::query!(
        "
        with updated_counter as (update sync_counters set version = $2 where owner_id = $1),
            inserted_conflicts as (
                insert into sync_conflicts (owner_id, version, document, media_ids)
                select $1, version, document, media_ids
                from jsonb_populate_recordset(null::sync_conflicts, $4)
            )
        insert into sync_records (
            id, owner_id, version, content_version, writer_device_id, inherited_version, document
        )
        select id, $1, version, content_version, writer_device_id, inherited_version, document
        from jsonb_populate_recordset(null::sync_records, $3)
        on conflict (id) do update
        set version = excluded.version,
            content_version = excluded.content_version,
            writer_device_id = excluded.writer_device_id,
            inherited_version = excluded.inherited_version,
            document = excluded.document
        where sync_records.owner_id = excluded.owner_id
        ",
        owner_id,
        version,
        Json(records) as _,
        Json(conflicts) as _,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() != records.len() as u64 {
        return Err(
            anyhow!("another user concurrently created a record of owner {owner_id}").into(),
        );
    }
    Ok(())
}

pub async fn fetch_last_mutation_ids(
    connection: &mut PgConnection,
    device_id: Uuid,
    record_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, i64>> {
    if record_ids.is_empty() {
        return Ok(HashMap::new());
    }
    let entries = sqlx::query!(
        "
        select record_id, last_mutation_id from sync_mutations
        where device_id = $1 and record_id = any($2)
        ",
        device_id,
        record_ids,
    )
    .map(|row| (row.record_id, row.last_mutation_id))
    .fetch_all(connection)
    .await?;
    Ok(HashMap::from_iter(entries))
}

pub async fn store_last_mutation_ids(
    connection: &mut PgConnection,
    device_id: Uuid,
    last_mutation_ids: HashMap<Uuid, i64>,
) -> sqlx::Result<()> {
    let (record_ids, mutation_ids): (Vec<_>, Vec<_>) = last_mutation_ids.into_iter().unzip();
    sqlx::query!(
        "
        insert into sync_mutations (device_id, record_id, last_mutation_id)
        select $1, * from unnest($2::uuid[], $3::bigint[])
        on conflict (record_id, device_id) do update set last_mutation_id = excluded.last_mutation_id
        ",
        device_id,
        &record_ids,
        &mutation_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Gives the conflict a new version, so that the owner's other devices pull it. Returns false if
/// the owner has no such conflict.
pub async fn mark_conflict_resolved(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    conflict_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "
        with counter as (
            update sync_counters set version = version + 1 where owner_id = $1 returning version
        )
        update sync_conflicts set resolved = true, version = counter.version
        from counter
        where owner_id = $1 and id = $2
        ",
        owner_id,
        conflict_id,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}
