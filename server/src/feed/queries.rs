use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::pagination::{Cursor, PAGE_QUERY_LIMIT};
use crate::posts::queries::{FeedPostRow, query_feed_posts};

// The queries below spell out the limit. For a parameter, a generic plan assumes a tenth of all rows.
const _: () = assert!(PAGE_QUERY_LIMIT == 21);

/// A page can only hold posts of the authors whose newest posts rank within a page. The query finds
/// those authors with one index entry per followee, then reads from each as many posts as remain in
/// a page that has one post of each preceding author.
pub async fn list_following_posts(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    cursor: Cursor,
) -> ApiResult<Vec<FeedPostRow>> {
    let query = query_feed_posts!(
        viewer_id,
        "
        where post.id = any(array(
            with feed_authors as (
                select followee_id as id from follows where follower_id = $1
                union all
                select $1
            ),
            ranked_authors as (
                select feed_authors.id, newest.created_at, newest.id as post_id
                from feed_authors, lateral (
                    select created_at, id from posts
                    where author_id = feed_authors.id
                        and visibility <> 'private'
                        and (created_at, id) < ($2, $3)
                    order by created_at desc, id desc
                    limit 1
                ) newest
                order by newest.created_at desc, newest.id desc
            ),
            page_authors as (
                select ranked_authors.id,
                    row_number() over (order by created_at desc, post_id desc) - 1 as preceding_count
                from ranked_authors, lateral (
                    select from visible_users($1) where id = ranked_authors.id limit 1
                ) visible_author
                order by created_at desc, post_id desc
                limit 21
            )
            select candidate.id
            from page_authors, lateral (
                select created_at, id from posts
                where author_id = page_authors.id
                    and visibility <> 'private'
                    and (created_at, id) < ($2, $3)
                order by created_at desc, id desc
                limit 21 - preceding_count
            ) candidate
            order by candidate.created_at desc, candidate.id desc
            limit 21
        ))
        order by post.created_at desc, post.id desc
        ",
        cursor.to_date_time()?,
        cursor.id,
    );
    Ok(query.fetch_all(executor).await?)
}

pub async fn list_latest_posts(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    cursor: Cursor,
) -> ApiResult<Vec<FeedPostRow>> {
    let query = query_feed_posts!(
        viewer_id,
        "
        where post.visibility = 'public' and (post.created_at, post.id) < ($2, $3)
        order by post.created_at desc, post.id desc
        limit 21
        ",
        cursor.to_date_time()?,
        cursor.id,
    );
    Ok(query.fetch_all(executor).await?)
}
