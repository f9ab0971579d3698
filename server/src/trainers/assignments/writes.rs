//! A trainer's writes to a client's records, each inside the caller's transaction.

use anyhow::Context;
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries;
use super::types::{AssignmentContent, AssignmentEdit, AssignmentEditStatus};
use crate::activity::queries::record_activity;
use crate::activity::types::{ActivityKind, NewActivity};
use crate::error::{ApiError, ApiResult};
use crate::exercises::copy::copy_missing_exercises;
use crate::sync::mutation::RecordMutation;
use crate::sync::push::apply_mutation;
use crate::sync::types::{PushStatus, SyncRecord};
use crate::sync::writer::RecordWriter;
use crate::timestamp::Timestamp;
use crate::trainers::links::queries::lock_active_links;
use crate::validation::reject_field;
use crate::visibility::Visibility;
use crate::workouts::types::{Workout, WorkoutItem};

/// Gives the client a private workout with the id `workout_id`, unless they have or had it. The
/// caller holds `lock_active_links` for the client.
pub async fn write_copy(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    client_id: Uuid,
    workout_id: Uuid,
    mut content: AssignmentContent,
) -> ApiResult<()> {
    let mut writer = RecordWriter::lock(connection, client_id).await?;
    writer.load_records(connection, &[workout_id]).await?;
    if writer.is_foreign_id(workout_id) {
        return Err(reject_field(
            "idempotencyKey",
            "yields the id of another user's record",
        ));
    }
    if writer.get_record(workout_id).is_some() {
        return Ok(());
    }

    resolve_exercises(connection, &mut writer, trainer_id, &mut content.items).await?;
    let now = Timestamp::now();
    let mut copy = SyncRecord::Workout(Workout {
        id: workout_id,
        created_at: now,
        updated_at: now,
        deleted: false,
        owner_id: client_id,
        title: content.title,
        description: content.description,
        visibility: Visibility::Private,
        scheduled_weekdays: content.scheduled_weekdays,
        schedule_updated_at: Some(now),
        items: content.items,
        source_workout_id: None,
        source_post_id: None,
        source_author_handle: None,
        visibility_locked: false,
        assigned_by_id: Some(trainer_id),
        assigned_by_name: Some(queries::fetch_display_name(connection, trainer_id).await?),
    });
    copy.normalize_and_validate()?;
    writer.write_as_server(copy);
    writer.flush(connection).await?;

    let activity = NewActivity {
        workout_id: Some(workout_id),
        ..NewActivity::new(ActivityKind::WorkoutAssigned, trainer_id, client_id)
    };
    record_activity(connection, activity).await?;
    Ok(())
}

/// Applies `edit` as a mutation of the client's record. All other fields keep their stored values.
pub async fn write_edit(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    workout_id: Uuid,
    edit: AssignmentEdit,
) -> ApiResult<AssignmentEditStatus> {
    let (mut writer, stored) = lock_assignment(connection, trainer_id, workout_id).await?;
    let (client_id, stored_updated_at) = (stored.owner_id, stored.updated_at);
    let mut content = edit.content;
    resolve_exercises(connection, &mut writer, trainer_id, &mut content.items).await?;
    writer.flush(connection).await?;

    let mutation = RecordMutation {
        mutation_id: edit.mutation_id,
        base_version: Some(edit.base_version),
        record: SyncRecord::Workout(Workout {
            updated_at: edit.updated_at,
            title: content.title,
            description: content.description,
            scheduled_weekdays: content.scheduled_weekdays,
            schedule_updated_at: None,
            items: content.items,
            ..stored
        }),
    };
    let result = apply_mutation(connection, client_id, edit.device_id, mutation).await?;
    let current = result
        .current
        .as_ref()
        .and_then(|current| current.record.as_workout())
        .with_context(|| format!("workout {workout_id} is absent after its edit"))?;
    let status = match result.status {
        PushStatus::Replayed => return Ok(AssignmentEditStatus::Replayed),
        PushStatus::Conflict if current.updated_at == stored_updated_at => {
            return Ok(AssignmentEditStatus::ConflictLost);
        }
        PushStatus::Conflict => AssignmentEditStatus::ConflictWon,
        _ => AssignmentEditStatus::Applied,
    };

    queries::store_last_edit(connection, trainer_id, current).await?;
    let activity = NewActivity {
        workout_id: Some(workout_id),
        ..NewActivity::new(ActivityKind::AssignmentUpdated, trainer_id, client_id)
    };
    record_activity(connection, activity).await?;
    Ok(status)
}

pub async fn write_withdrawal(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    workout_id: Uuid,
    base_version: Option<i64>,
) -> ApiResult<()> {
    let (mut writer, mut workout) = lock_assignment(connection, trainer_id, workout_id).await?;
    if writer.is_edited_after(workout_id, base_version.unwrap_or(0)) {
        writer.add_conflict(SyncRecord::Workout(workout.clone()));
    }
    let (client_id, title) = (workout.owner_id, workout.title.clone());
    workout.updated_at = Timestamp::now();
    writer.write_as_server(SyncRecord::Workout(workout).into_tombstone());
    writer.flush(connection).await?;

    let activity = NewActivity {
        workout_title: Some(title),
        ..NewActivity::new(ActivityKind::AssignmentWithdrawn, trainer_id, client_id)
    };
    record_activity(connection, activity).await?;
    Ok(())
}

/// Locks the link and the client's records, and returns the workout as stored after that.
async fn lock_assignment(
    connection: &mut PgConnection,
    trainer_id: Uuid,
    workout_id: Uuid,
) -> ApiResult<(RecordWriter, Workout)> {
    let client_id = queries::require_assignment_owner(connection, trainer_id, workout_id).await?;
    lock_active_links(connection, trainer_id, &[client_id]).await?;
    let mut writer = RecordWriter::lock(connection, client_id).await?;
    writer.load_records(connection, &[workout_id]).await?;
    let workout = writer
        .get_record(workout_id)
        .and_then(SyncRecord::as_workout)
        .filter(|workout| !workout.deleted)
        .cloned()
        .ok_or(ApiError::NotFound)?;
    Ok((writer, workout))
}

/// Points each of `items` at an exercise that the client may use.
async fn resolve_exercises(
    connection: &mut PgConnection,
    writer: &mut RecordWriter,
    trainer_id: Uuid,
    items: &mut [WorkoutItem],
) -> ApiResult<()> {
    queries::require_assignable_exercises(connection, trainer_id, writer.owner_id(), items).await?;
    Ok(copy_missing_exercises(connection, writer, items).await?)
}
