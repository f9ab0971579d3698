use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::pagination::{Cursor, PAGE_QUERY_LIMIT};
use crate::users::lists::{DatedUserRow, UserPage};

/// Returns false if the like already exists.
pub async fn insert_like(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    post_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "insert into likes (user_id, post_id) values ($1, $2) on conflict do nothing",
        user_id,
        post_id,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Also deletes the like's activity.
pub async fn delete_like(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    post_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        with deleted_activity as (
            delete from activities where kind = 'like' and actor_id = $1 and post_id = $2
        )
        delete from likes where user_id = $1 and post_id = $2
        ",
        user_id,
        post_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn list_likes(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    post_id: Uuid,
    cursor: Cursor,
) -> ApiResult<UserPage> {
    let query = sqlx::query_as!(
        DatedUserRow,
        r#"
        select build_user_list_entry($1, user_id) as "entry!: _", created_at as "created_at!"
        from visible_likes($1)
        where post_id = $2 and (created_at, user_id) < ($3, $4)
        order by created_at desc, user_id desc
        limit $5
        "#,
        viewer_id,
        post_id,
        cursor.to_date_time()?,
        cursor.id,
        PAGE_QUERY_LIMIT,
    );
    Ok(query.fetch_all(executor).await?.into())
}
