use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::{Comment, CommentPage, NewComment};
use crate::error::ApiResult;
use crate::pagination::{Cursor, PAGE_QUERY_LIMIT, truncate_to_page};
use crate::users::types::UserSummary;

struct CommentRow {
    id: Uuid,
    post_id: Uuid,
    author: Json<UserSummary>,
    body: String,
    created_at: DateTime<Utc>,
}

impl From<CommentRow> for Comment {
    fn from(row: CommentRow) -> Self {
        Self {
            id: row.id,
            post_id: row.post_id,
            author: row.author.0,
            body: row.body,
            created_at: row.created_at.into(),
        }
    }
}

/// Returns false if a comment with the same id exists.
pub async fn insert_comment(
    executor: impl PgExecutor<'_>,
    author_id: Uuid,
    post_id: Uuid,
    comment: &NewComment,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "
        insert into comments (id, author_id, post_id, body) values ($1, $2, $3, $4)
        on conflict do nothing
        ",
        comment.id,
        author_id,
        post_id,
        comment.body,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn find_own_comment(
    executor: impl PgExecutor<'_>,
    author_id: Uuid,
    post_id: Uuid,
    comment_id: Uuid,
) -> sqlx::Result<Option<Comment>> {
    sqlx::query_as!(
        CommentRow,
        r#"
        select comment.id, post_id, build_user_summary(author) as "author!: _", body,
            comment.created_at
        from comments comment
        join users author on author.id = comment.author_id
        where author_id = $1 and post_id = $2 and comment.id = $3
        "#,
        author_id,
        post_id,
        comment_id,
    )
    .map(Comment::from)
    .fetch_optional(executor)
    .await
}

pub async fn list_comments(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    post_id: Uuid,
    cursor: Cursor,
) -> ApiResult<CommentPage> {
    let mut rows = sqlx::query_as!(
        CommentRow,
        r#"
        select id as "id!",
            post_id as "post_id!",
            (select build_user_summary(users) from users where id = author_id) as "author!: _",
            body as "body!",
            created_at as "created_at!"
        from visible_comments($1)
        where post_id = $2 and (created_at, id) < ($3, $4)
        order by created_at desc, id desc
        limit $5
        "#,
        viewer_id,
        post_id,
        cursor.to_date_time()?,
        cursor.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(executor)
    .await?;

    let next_cursor = truncate_to_page(&mut rows, |row| {
        Cursor::from_date_time(row.created_at, row.id)
    });
    let comments = rows.into_iter().map(Comment::from).collect();
    Ok(CommentPage {
        comments,
        next_cursor,
    })
}

/// Deletes the comment if the viewer wrote it or its post. Returns false if the comment remains.
pub async fn delete_comment(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    comment_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"
        with target as (
            select comment.id, $1 in (comment.author_id, post.author_id) as is_permitted
            from comments comment
            join posts post on post.id = comment.post_id
            where comment.id = $2
        ),
        deleted as (delete from comments where id = (select id from target where is_permitted))
        select not exists (select from target where not is_permitted) as "is_absent!"
        "#,
        viewer_id,
        comment_id,
    )
    .fetch_one(executor)
    .await
}
