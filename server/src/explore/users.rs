use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::planning::begin_with_custom_plans;
use crate::pagination::{Cursor, PAGE_QUERY_LIMIT};
use crate::users::lists::{RankedUserRow, UserPage};

/// Exceeds every follower count.
const EXACT_HANDLE_SORT_KEY: i32 = i32::MAX;

pub async fn search_visible_users(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    search_text: Option<&str>,
    cursor: Cursor,
) -> sqlx::Result<UserPage> {
    let mut transaction = begin_with_custom_plans(connection).await?;
    let rows = sqlx::query_as!(
        RankedUserRow,
        r#"
        with exact_match as (
            select id, $3::integer as sort_key from visible_users($1)
            where lower(handle) = lower(ltrim($2, '@')) and ($3, id) < ($4::bigint, $5)
        ),
        prefix_matches as (
            select id, follower_count from visible_users($1)
            where search_vector @@ build_search_query($2)
                and lower(handle) <> lower(ltrim($2, '@'))
                and (follower_count, id) < ($4, $5)
            order by follower_count desc, id desc
            limit $6
        )
        select build_user_list_entry($1, id) as "entry!: _", sort_key as "sort_key!"
        from (select * from exact_match union all select * from prefix_matches) matches
        order by sort_key desc, id desc
        limit $6
        "#,
        viewer_id,
        search_text,
        EXACT_HANDLE_SORT_KEY,
        cursor.sort_key,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(rows.into())
}

pub async fn list_users_to_follow(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<UserPage> {
    let query = sqlx::query_as!(
        RankedUserRow,
        r#"
        select build_user_list_entry($1, id) as "entry!: _", follower_count as "sort_key!"
        from visible_users($1) profile
        where id <> $1
            and get_follow_state($1, id) = 'none'
            and exists (
                select from posts where author_id = profile.id and visibility = 'public'
                union all
                select from workouts
                where owner_id = profile.id and visibility = 'public' and removed_at is null
            )
            and (follower_count, id) < ($2::bigint, $3)
        order by follower_count desc, id desc
        limit $4
        "#,
        viewer_id,
        cursor.sort_key,
        cursor.id,
        PAGE_QUERY_LIMIT,
    );
    Ok(query.fetch_all(executor).await?.into())
}
