use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{BlockedUser, BlockedUserPage};
use crate::error::ApiResult;
use crate::pagination::{Cursor, PAGE_QUERY_LIMIT, truncate_to_page};

/// Ignores blocks, so that a user cannot avoid being blocked by blocking first.
pub async fn is_active_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"select exists (select from users where id = $1 and is_active) as "is_active!""#,
        user_id,
    )
    .fetch_one(executor)
    .await
}

/// Also ends the trainer links between the two users. The caller holds `lock_user_pair`.
pub async fn insert_block(
    connection: &mut PgConnection,
    blocker_id: Uuid,
    blocked_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        with ended_links as (
            update trainer_links set state = 'ended', ended_at = now()
            where state = 'active' and (trainer_id, client_id) in (($1, $2), ($2, $1))
        )
        insert into blocks (blocker_id, blocked_id) values ($1, $2) on conflict do nothing
        ",
        blocker_id,
        blocked_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The caller holds `lock_user_pair`.
pub async fn delete_block(
    connection: &mut PgConnection,
    blocker_id: Uuid,
    blocked_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from blocks where blocker_id = $1 and blocked_id = $2",
        blocker_id,
        blocked_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_blocked_users(
    executor: impl PgExecutor<'_>,
    blocker_id: Uuid,
    cursor: Cursor,
) -> ApiResult<BlockedUserPage> {
    let mut rows = sqlx::query!(
        r#"
        select users.id, users.handle as "handle!", users.display_name, block.created_at
        from blocks block
        join users on users.id = block.blocked_id and users.is_active
        where block.blocker_id = $1 and (block.created_at, block.blocked_id) < ($2, $3)
        order by block.created_at desc, block.blocked_id desc
        limit $4
        "#,
        blocker_id,
        cursor.to_date_time()?,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(executor)
    .await?;

    let next_cursor = truncate_to_page(&mut rows, |row| {
        Cursor::from_date_time(row.created_at, row.id)
    });
    let users = rows
        .into_iter()
        .map(|row| BlockedUser {
            id: row.id,
            handle: row.handle,
            display_name: row.display_name,
        })
        .collect();
    Ok(BlockedUserPage { users, next_cursor })
}
