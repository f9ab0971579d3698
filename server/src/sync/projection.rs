//! Updates the table of each record kind from the records' documents.

use std::collections::BTreeSet;

use sqlx::PgConnection;
use uuid::Uuid;

use super::types::SyncRecord;
use super::writer::RecordWriter;
use crate::body_entries::projection::project_body_entries;
use crate::error::ApiResult;
use crate::exercises::projection::project_exercises;
use crate::posts::projection::{PostWithSource, project_posts};
use crate::sessions::projection::project_sessions;
use crate::workouts::projection::project_workouts;

pub async fn project_records(
    connection: &mut PgConnection,
    writer: &RecordWriter,
    ids: &BTreeSet<Uuid>,
) -> ApiResult<()> {
    let mut deleted_ids = Vec::new();
    let mut exercises = Vec::new();
    let mut workouts = Vec::new();
    let mut sessions = Vec::new();
    let mut body_entries = Vec::new();
    let mut posts = Vec::new();
    for record in ids.iter().filter_map(|&id| writer.get_record(id)) {
        match record {
            _ if record.is_deleted() => deleted_ids.push(record.id()),
            SyncRecord::Exercise(exercise) => exercises.push(exercise),
            SyncRecord::Workout(workout) => workouts.push(workout),
            SyncRecord::Session(session) => sessions.push(session),
            SyncRecord::BodyEntry(entry) => body_entries.push(entry),
            SyncRecord::Post(post) => posts.push(PostWithSource {
                post,
                source: writer.get_record(post.ref_id),
            }),
        }
    }

    // The order matters: workouts read the rows of exercises, and posts those of every other kind.
    if !deleted_ids.is_empty() {
        delete_projections(connection, &deleted_ids).await?;
    }
    if !exercises.is_empty() {
        project_exercises(connection, &exercises).await?;
    }
    if !workouts.is_empty() {
        project_workouts(connection, writer.owner_id(), &workouts).await?;
    }
    if !sessions.is_empty() {
        project_sessions(connection, &sessions).await?;
    }
    if !body_entries.is_empty() {
        project_body_entries(connection, &body_entries).await?;
    }
    if !posts.is_empty() {
        project_posts(connection, writer.owner_id(), &posts).await?;
    }
    Ok(())
}

async fn delete_projections(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "
        with deleted_workouts as (delete from workouts where id = any($1)),
            deleted_sessions as (delete from sessions where id = any($1)),
            deleted_body_entries as (delete from body_entries where id = any($1))
        delete from posts where id = any($1)
        ",
        ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
