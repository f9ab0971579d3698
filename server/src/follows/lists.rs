use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::pagination::{Cursor, PAGE_QUERY_LIMIT};
use crate::users::lists::{DatedUserRow, UserPage};

pub async fn list_followers(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    user_id: Uuid,
    cursor: Cursor,
) -> ApiResult<UserPage> {
    let query = sqlx::query_as!(
        DatedUserRow,
        r#"
        select build_user_list_entry($1, follower_id) as "entry!: _", created_at
        from follows
        where followee_id = $2
            and follower_id in (select id from visible_users($1))
            and (created_at, follower_id) < ($3, $4)
        order by created_at desc, follower_id desc
        limit $5
        "#,
        viewer_id,
        user_id,
        cursor.to_date_time()?,
        cursor.id,
        PAGE_QUERY_LIMIT,
    );
    Ok(query.fetch_all(executor).await?.into())
}

pub async fn list_followees(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    user_id: Uuid,
    cursor: Cursor,
) -> ApiResult<UserPage> {
    let query = sqlx::query_as!(
        DatedUserRow,
        r#"
        select build_user_list_entry($1, followee_id) as "entry!: _", created_at
        from follows
        where follower_id = $2
            and followee_id in (select id from visible_users($1))
            and (created_at, followee_id) < ($3, $4)
        order by created_at desc, followee_id desc
        limit $5
        "#,
        viewer_id,
        user_id,
        cursor.to_date_time()?,
        cursor.id,
        PAGE_QUERY_LIMIT,
    );
    Ok(query.fetch_all(executor).await?.into())
}

pub async fn list_follow_requests(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    cursor: Cursor,
) -> ApiResult<UserPage> {
    let query = sqlx::query_as!(
        DatedUserRow,
        r#"
        select build_user_list_entry($1, follower_id) as "entry!: _", created_at
        from follow_requests
        where followee_id = $1
            and follower_id in (select id from visible_users($1))
            and (created_at, follower_id) < ($2, $3)
        order by created_at desc, follower_id desc
        limit $4
        "#,
        viewer_id,
        cursor.to_date_time()?,
        cursor.id,
        PAGE_QUERY_LIMIT,
    );
    Ok(query.fetch_all(executor).await?.into())
}
