use uuid::Uuid;

use super::queries::{require_posted_session, require_visible_post};
use super::types::PostDetail;
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::cards::types::PostContent;
use crate::error::ApiResult;
use crate::exercises::queries::list_exercises;
use crate::http::extract::{Json, Path};

/// Get a post that the viewer may see, with every done set of a session post.
#[utoipa::path(
    get,
    path = "/posts/{id}",
    tag = "posts",
    responses((status = OK, body = PostDetail))
)]
pub async fn get_post(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<PostDetail>> {
    let post = require_visible_post(&mut *connection, viewer.id, id).await?;
    if !matches!(post.parse_content()?, PostContent::Session(_)) {
        return Ok(Json(PostDetail {
            post,
            session_exercises: Vec::new(),
            personal_bests: Vec::new(),
            exercises: Vec::new(),
        }));
    }

    let session = require_posted_session(&mut *connection, viewer.id, id).await?;
    let session_exercises = session.list_posted_exercises();
    let exercise_ids: Vec<_> = session_exercises
        .iter()
        .map(|exercise| exercise.exercise_id)
        .collect();
    let exercises = list_exercises(&mut *connection, post.author.id, &exercise_ids).await?;
    Ok(Json(PostDetail {
        post,
        session_exercises,
        personal_bests: session.personal_bests,
        exercises,
    }))
}
