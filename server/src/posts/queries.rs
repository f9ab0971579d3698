use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::stored_content::StoredContent;
use super::types::FeedPost;
use crate::error::{ApiError, ApiResult};
use crate::media::url::MediaUrl;
use crate::sessions::types::Session;
use crate::sync::types::SyncRecord;
use crate::users::types::UserSummary;
use crate::visibility::Visibility;

pub struct FeedPostRow {
    pub id: Uuid,
    pub author: Json<UserSummary>,
    pub created_at: DateTime<Utc>,
    pub visibility: Visibility,
    pub caption: Option<String>,
    pub media_id: Option<Uuid>,
    pub image_url: Option<MediaUrl>,
    pub workout_id: Option<Uuid>,
    pub saved_copy_id: Option<Uuid>,
    pub like_count: i32,
    pub comment_count: i32,
    pub liked_by_viewer: bool,
    pub content: StoredContent,
}

/// Builds a checked query for the [`FeedPostRow`]s that the viewer may see. `$clauses` filters and
/// orders the alias `post`. The viewer's id is `$1`, and `$arguments` start at `$2`.
///
/// `liked_by_viewer` is not an EXISTS, which PostgreSQL may run by reading all the viewer's likes.
macro_rules! query_feed_posts {
    ($viewer_id:expr, $clauses:literal, $($arguments:expr),+ $(,)?) => {
        sqlx::query_as!(
            $crate::posts::queries::FeedPostRow,
            r#"
            select post.id as "id!",
                build_user_summary(author) as "author!: _",
                post.created_at as "created_at!",
                post.visibility as "visibility!: _",
                post.caption,
                post.media_id,
                find_ready_image_id(post.media_id) as "image_url: _",
                post.workout_id,
                (select id from saved_copy($1, coalesce(post.workout_id, post.id))) as saved_copy_id,
                post.like_count as "like_count!",
                post.comment_count as "comment_count!",
                (
                    select true from likes where post_id = post.id and user_id = $1
                ) is not null as "liked_by_viewer!",
                post.content as "content!: _"
            from visible_posts($1) post
            join users author on author.id = post.author_id
            "# + $clauses,
            $viewer_id,
            $($arguments),+
        )
    };
}
pub(crate) use query_feed_posts;

impl From<FeedPostRow> for FeedPost {
    fn from(row: FeedPostRow) -> Self {
        Self {
            id: row.id,
            author: row.author.0,
            created_at: row.created_at.into(),
            visibility: row.visibility,
            caption: row.caption,
            media_id: row.media_id,
            image_url: row.image_url,
            workout_id: row.workout_id,
            saved_copy_id: row.saved_copy_id,
            like_count: row.like_count,
            comment_count: row.comment_count,
            liked_by_viewer: row.liked_by_viewer,
            content: row.content,
        }
    }
}

pub async fn require_visible_post(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    post_id: Uuid,
) -> ApiResult<FeedPost> {
    let row = query_feed_posts!(viewer_id, "where post.id = $2", post_id)
        .fetch_optional(executor)
        .await?;
    row.map(FeedPost::from).ok_or(ApiError::NotFound)
}

/// Returns the author's whole record. Only [`Session::list_posted_exercises`] and the personal
/// bests may reach the viewer.
pub async fn require_posted_session(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    post_id: Uuid,
) -> ApiResult<Session> {
    let document = sqlx::query_scalar!(
        r#"
        select source.document as "document: Json<SyncRecord>"
        from visible_posts($1) post
        join sync_records source on source.id = post.ref_id
        where post.id = $2
        "#,
        viewer_id,
        post_id,
    )
    .fetch_optional(executor)
    .await?;

    match document {
        Some(Json(SyncRecord::Session(session))) => Ok(session),
        _ => Err(ApiError::NotFound),
    }
}
