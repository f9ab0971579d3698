//! Reads a user's changes in version order.

use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::{PullResponse, SyncConflict, SyncRecord, VersionedRecord};

const MAX_PAGE_CHANGES: i64 = 200;

/// A page ends with the change that reaches this size, so it always has at least one.
const TARGET_PAGE_BYTES: i64 = 1024 * 1024;

/// Reads records and conflicts in one statement, so that the cursor is valid for both.
pub async fn fetch_changes(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    cursor: i64,
) -> sqlx::Result<PullResponse> {
    let rows = sqlx::query!(
        r#"
        with candidates as (
            (
                select id, version, document, byte_count,
                    null::timestamptz as conflict_created_at, false as resolved
                from sync_records
                where owner_id = $1 and version > $2
                order by version
                limit $3::bigint + 1
            )
            union all
            (
                select id, version, document, byte_count, created_at, resolved
                from sync_conflicts
                where owner_id = $1 and version > $2
                order by version
                limit $3 + 1
            )
        ),
        measured as (
            select *,
                sum(byte_count) over (order by version) - byte_count as preceding_bytes,
                lead(version) over (order by version) is not null as has_successor
            from candidates
        )
        select id as "id!",
            version as "version!",
            document as "document!: Json<SyncRecord>",
            conflict_created_at,
            resolved as "resolved!",
            has_successor as "has_successor!"
        from measured
        where preceding_bytes < $4
        order by version
        limit $3
        "#,
        owner_id,
        cursor,
        MAX_PAGE_CHANGES,
        TARGET_PAGE_BYTES,
    )
    .fetch_all(executor)
    .await?;

    let mut response = PullResponse {
        records: Vec::new(),
        conflicts: Vec::new(),
        cursor: rows.last().map_or(cursor, |row| row.version),
        has_more: rows.last().is_some_and(|row| row.has_successor),
    };
    for row in rows {
        let record = row.document.0;
        match row.conflict_created_at {
            None => response.records.push(VersionedRecord {
                version: row.version,
                record,
            }),
            Some(created_at) => response.conflicts.push(SyncConflict {
                id: row.id,
                record,
                created_at: created_at.into(),
                resolved: row.resolved,
            }),
        }
    }
    Ok(response)
}
