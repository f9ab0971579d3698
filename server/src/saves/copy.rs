//! Each function returns the id of the viewer's workout. The writer's lock makes concurrent saves
//! by one viewer produce one copy.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::activity::queries::record_activity;
use crate::activity::types::{ActivityKind, NewActivity};
use crate::cards::types::PostContent;
use crate::error::{ApiError, ApiResult};
use crate::exercises::copy::copy_missing_exercises;
use crate::exercises::queries::fetch_exercises_by_id;
use crate::exercises::types::ExercisesById;
use crate::posts::queries::{require_posted_session, require_visible_post};
use crate::sessions::types::SessionExercise;
use crate::sync::record::RecordData;
use crate::sync::types::SyncRecord;
use crate::sync::writer::RecordWriter;
use crate::timestamp::Timestamp;
use crate::users::types::UserSummary;
use crate::visibility::Visibility;
use crate::workouts::queries::require_visible_workout;
use crate::workouts::types::{Workout, WorkoutItem};

struct CopySource {
    workout_id: Option<Uuid>,
    post_id: Option<Uuid>,
    author: UserSummary,
    visibility: Visibility,
    title: String,
    description: Option<String>,
    items: Vec<WorkoutItem>,
}

pub async fn copy_workout(
    connection: &mut PgConnection,
    writer: &mut RecordWriter,
    workout_id: Uuid,
) -> ApiResult<Uuid> {
    let visible = require_visible_workout(&mut *connection, writer.owner_id(), workout_id).await?;
    if visible.author.id == writer.owner_id() {
        return Ok(workout_id);
    }
    if let Some(copy_id) = visible.saved_copy_id {
        return Ok(copy_id);
    }

    let source = CopySource {
        workout_id: Some(workout_id),
        post_id: None,
        author: visible.author,
        visibility: visible.workout.visibility,
        title: visible.workout.title,
        description: visible.workout.description,
        items: visible.workout.items,
    };
    write_copy(connection, writer, source).await
}

pub async fn copy_post(
    connection: &mut PgConnection,
    writer: &mut RecordWriter,
    post_id: Uuid,
) -> ApiResult<Uuid> {
    let post = require_visible_post(&mut *connection, writer.owner_id(), post_id).await?;
    if let Some(copy_id) = post.saved_copy_id {
        return Ok(copy_id);
    }
    if let Some(workout_id) = post.workout_id {
        return copy_workout(connection, writer, workout_id).await;
    }
    let PostContent::Session(content) = post.parse_content()? else {
        return Err(ApiError::BadRequest(format!(
            "post {post_id} must have type workout or session"
        )));
    };

    let session = require_posted_session(&mut *connection, writer.owner_id(), post_id).await?;
    let exercises = fetch_exercises_by_id(
        &mut *connection,
        post.author.id,
        &session.list_exercise_ids(),
    )
    .await?;
    let source = CopySource {
        workout_id: None,
        post_id: Some(post_id),
        author: post.author,
        visibility: post.visibility,
        title: content.title,
        description: None,
        items: session
            .exercises
            .iter()
            .zip(0..)
            .filter_map(|(entry, position)| build_item(entry, position, &exercises))
            .collect(),
    };
    write_copy(connection, writer, source).await
}

/// Takes the targets from the best set. Returns `None` if `entry` has no working set.
fn build_item(
    entry: &SessionExercise,
    position: i32,
    exercises: &ExercisesById,
) -> Option<WorkoutItem> {
    let best_set = entry.find_best_set(exercises.get(&entry.exercise_id)?.measurement_type)?;
    Some(WorkoutItem {
        id: entry.id,
        exercise_id: entry.exercise_id,
        position,
        target_sets: entry.count_working_sets().try_into().ok()?,
        target_reps: best_set.reps,
        target_duration_sec: best_set.duration_sec,
        target_weight_kg: best_set.weight_kg,
        entered_unit: best_set.entered_unit,
        rest_sec: entry.rest_sec,
        note: None,
        superset_group: entry.superset_group,
    })
}

async fn write_copy(
    connection: &mut PgConnection,
    writer: &mut RecordWriter,
    mut source: CopySource,
) -> ApiResult<Uuid> {
    copy_missing_exercises(connection, writer, &mut source.items).await?;
    for item in &mut source.items {
        item.id = Uuid::new_v4();
    }

    let (id, now) = (Uuid::new_v4(), Timestamp::now());
    let is_own_content = source.author.id == writer.owner_id();
    let mut copy = SyncRecord::Workout(Workout {
        id,
        created_at: now,
        updated_at: now,
        deleted: false,
        owner_id: writer.owner_id(),
        title: source.title,
        description: source.description,
        visibility: Visibility::Private,
        scheduled_weekdays: Vec::new(),
        schedule_updated_at: None,
        items: source.items,
        source_workout_id: source.workout_id,
        source_post_id: source.post_id,
        source_author_handle: Some(source.author.handle),
        visibility_locked: !is_own_content && source.visibility != Visibility::Public,
        assigned_by_id: None,
        assigned_by_name: None,
    });
    // A session can have more exercises than a workout may, or no working set.
    copy.normalize_and_validate()?;
    writer.write_as_server(copy);

    let activity = NewActivity {
        workout_id: source.workout_id,
        post_id: source.post_id,
        ..NewActivity::new(ActivityKind::Save, writer.owner_id(), source.author.id)
    };
    record_activity(connection, activity).await?;
    Ok(id)
}
