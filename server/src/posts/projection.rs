use anyhow::Context;
use itertools::Itertools;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::{Post, PostType};
use crate::cards::content::build_post_content;
use crate::cards::types::PostContent;
use crate::error::ApiResult;
use crate::exercises::queries::fetch_exercises_by_id;
use crate::exercises::types::ExercisesById;
use crate::sync::record::RecordData;
use crate::sync::types::SyncRecord;
use crate::timestamp::Timestamp;
use crate::visibility::Visibility;

pub struct PostWithSource<'a> {
    pub post: &'a Post,
    /// The record that `post.ref_id` names. A graph of a catalogue exercise has none.
    pub source: Option<&'a SyncRecord>,
}

#[derive(Serialize)]
struct PostRow<'a> {
    id: Uuid,
    post_type: PostType,
    ref_id: Uuid,
    audience: Visibility,
    caption: Option<&'a str>,
    media_id: Option<Uuid>,
    exercise_ids: Vec<Uuid>,
    content: PostContent,
    created_at: Timestamp,
}

/// Requires current projections of the posts' sources.
pub async fn project_posts(
    connection: &mut PgConnection,
    author_id: Uuid,
    posts: &[PostWithSource<'_>],
) -> ApiResult<()> {
    let exercise_ids: Vec<_> = posts
        .iter()
        .flat_map(PostWithSource::list_shown_exercise_ids)
        .unique()
        .collect();
    let exercises = fetch_exercises_by_id(&mut *connection, author_id, &exercise_ids).await?;
    let rows: Vec<_> = posts
        .iter()
        .map(|post| post.build_row(&exercises))
        .try_collect()?;

    // A session post links to its workout only if that is not private when the post is created.
    let post_ids = sqlx::query_scalar!(
        "
        insert into posts (
            id, author_id, post_type, ref_id, audience, caption, media_id, exercise_ids, content,
            created_at, removed_at, workout_id
        )
        select id, $1, post_type, ref_id, audience, caption, media_id, exercise_ids, content,
            created_at,
            (select removed_at from sync_records where id = input.id),
            case post_type
                when 'workout' then ref_id
                when 'session' then (
                    select workout.id
                    from sessions session
                    join workouts workout on workout.id = session.workout_id
                    where session.id = input.ref_id
                        and workout.owner_id = $1
                        and workout.visibility <> 'private'
                )
            end
        from jsonb_populate_recordset(null::posts, $2) input
        on conflict (id) do update
        set audience = excluded.audience,
            caption = excluded.caption,
            media_id = excluded.media_id,
            exercise_ids = excluded.exercise_ids,
            content = excluded.content
        returning id
        ",
        author_id,
        Json(rows) as _,
    )
    .fetch_all(&mut *connection)
    .await?;

    sqlx::query!("select refresh_post_visibility($1)", &post_ids)
        .execute(connection)
        .await?;
    Ok(())
}

impl<'a> PostWithSource<'a> {
    fn build_row(&self, exercises: &ExercisesById) -> anyhow::Result<PostRow<'a>> {
        let post = self.post;
        let content = build_post_content(post, self.source, exercises).with_context(|| {
            format!("post {} does not match its source {}", post.id, post.ref_id)
        })?;
        Ok(PostRow {
            id: post.id,
            post_type: post.post_type,
            ref_id: post.ref_id,
            audience: post.visibility,
            caption: post.caption.as_deref(),
            media_id: self.get_shown_media_id(),
            exercise_ids: self.list_shown_exercise_ids(),
            content,
            created_at: post.created_at,
        })
    }

    fn get_shown_media_id(&self) -> Option<Uuid> {
        match (self.source, self.post.timeline_parts) {
            (Some(SyncRecord::BodyEntry(entry)), Some(parts)) if parts.photo => {
                entry.photo_media_id
            }
            _ => self.post.media_id,
        }
    }

    fn list_shown_exercise_ids(&self) -> Vec<Uuid> {
        match self.source {
            Some(SyncRecord::Workout(workout)) => workout.list_exercise_ids(),
            Some(SyncRecord::Session(session)) => {
                let posted_exercises = session.list_posted_exercises();
                posted_exercises
                    .iter()
                    .map(|exercise| exercise.exercise_id)
                    .collect()
            }
            _ => self.post.list_exercise_ids(),
        }
    }
}
