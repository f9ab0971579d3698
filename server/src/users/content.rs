//! The posts and workouts on a profile.

use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::explore::types::ExplorePage;
use crate::explore::workouts::query_workout_summaries;
use crate::feed::types::FeedPage;
use crate::pagination::{Cursor, PAGE_QUERY_LIMIT, truncate_to_page};
use crate::posts::queries::query_feed_posts;
use crate::workouts::types::WorkoutSummary;

pub async fn list_posts(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    author_id: Uuid,
    cursor: Cursor,
) -> ApiResult<FeedPage> {
    // The visibility condition is redundant, but selects the partial index.
    let query = query_feed_posts!(
        viewer_id,
        "
        where post.author_id = $2
            and post.visibility <> 'private'
            and (post.created_at, post.id) < ($3, $4)
        order by post.created_at desc, post.id desc
        limit $5
        ",
        author_id,
        cursor.to_date_time()?,
        cursor.id,
        PAGE_QUERY_LIMIT,
    );
    Ok(query.fetch_all(executor).await?.into())
}

pub async fn list_shared_workouts(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    owner_id: Uuid,
    cursor: Cursor,
) -> ApiResult<ExplorePage> {
    let mut rows = query_workout_summaries!(
        viewer_id,
        "
        from visible_workouts($1) workout
        where workout.owner_id = $2
            and workout.visibility <> 'private'
            and (workout.created_at, workout.id) < ($3, $4)
        order by workout.created_at desc, workout.id desc
        limit $5
        ",
        owner_id,
        cursor.to_date_time()?,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(executor)
    .await?;

    let next_cursor = truncate_to_page(&mut rows, |row| {
        Cursor::from_date_time(row.created_at, row.id)
    });
    let workouts = rows.into_iter().map(WorkoutSummary::from).collect();
    Ok(ExplorePage {
        workouts,
        next_cursor,
    })
}
