use itertools::Itertools;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::Workout;
use crate::exercises::queries::fetch_exercises_by_id;
use crate::exercises::types::{ExercisesById, MuscleGroup};
use crate::sync::record::RecordData;
use crate::timestamp::Timestamp;
use crate::visibility::Visibility;

#[derive(Serialize)]
struct WorkoutRow<'a> {
    id: Uuid,
    title: &'a str,
    visibility: Visibility,
    exercise_ids: Vec<Uuid>,
    exercise_names: String,
    set_count: i32,
    muscle_groups: Vec<MuscleGroup>,
    scheduled_weekdays: &'a [i32],
    schedule_updated_at: Timestamp,
    source_workout_id: Option<Uuid>,
    source_post_id: Option<Uuid>,
    source_author_handle: Option<&'a str>,
    assigned_by_id: Option<Uuid>,
    assigned_by_name: Option<&'a str>,
    created_at: Timestamp,
}

pub async fn project_workouts(
    connection: &mut PgConnection,
    owner_id: Uuid,
    workouts: &[&Workout],
) -> sqlx::Result<()> {
    let exercise_ids: Vec<_> = workouts
        .iter()
        .flat_map(|workout| workout.list_exercise_ids())
        .unique()
        .collect();
    let exercises = fetch_exercises_by_id(&mut *connection, owner_id, &exercise_ids).await?;
    let rows: Vec<_> = workouts
        .iter()
        .map(|workout| build_row(workout, &exercises))
        .collect();

    // The document keeps `assignedById` after the trainer's account is removed; the row cannot.
    // The row keeps its `schedule_updated_at`, which is exact also if the document lacks the field.
    sqlx::query!(
        "
        insert into workouts (
            id, owner_id, title, visibility, exercise_ids, set_count, muscle_groups,
            scheduled_weekdays, source_workout_id, source_post_id, source_author_handle,
            assigned_by_name, created_at, schedule_updated_at, removed_at, assigned_by_id,
            search_vector
        )
        select id, $1, title, visibility, exercise_ids, set_count, muscle_groups,
            scheduled_weekdays, source_workout_id, source_post_id, source_author_handle,
            assigned_by_name, created_at, schedule_updated_at,
            (select removed_at from sync_records where id = input.id),
            (select id from users where id = input.assigned_by_id),
            build_search_vector(title || ' ' || (element ->> 'exercise_names'))
        from jsonb_array_elements($2) element, jsonb_populate_record(null::workouts, element) input
        on conflict (id) do update
        set title = excluded.title,
            visibility = excluded.visibility,
            exercise_ids = excluded.exercise_ids,
            set_count = excluded.set_count,
            muscle_groups = excluded.muscle_groups,
            scheduled_weekdays = excluded.scheduled_weekdays,
            schedule_updated_at = case workouts.scheduled_weekdays
                when excluded.scheduled_weekdays then workouts.schedule_updated_at
                else excluded.schedule_updated_at
            end,
            source_author_handle = excluded.source_author_handle,
            assigned_by_name = excluded.assigned_by_name,
            search_vector = excluded.search_vector
        ",
        owner_id,
        Json(rows) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn build_row<'a>(workout: &'a Workout, exercises: &ExercisesById) -> WorkoutRow<'a> {
    let exercise_ids = workout.list_exercise_ids();
    let exercise_names = exercise_ids
        .iter()
        .filter_map(|id| exercises.get(id))
        .map(|exercise| &exercise.name)
        .join(" ");
    WorkoutRow {
        id: workout.id,
        title: &workout.title,
        visibility: workout.visibility,
        exercise_ids,
        exercise_names,
        set_count: workout.count_sets(),
        muscle_groups: workout.list_trained_muscles(exercises).primary,
        scheduled_weekdays: &workout.scheduled_weekdays,
        schedule_updated_at: workout.get_schedule_updated_at(),
        source_workout_id: workout.source_workout_id,
        source_post_id: workout.source_post_id,
        source_author_handle: workout.source_author_handle.as_deref(),
        assigned_by_id: workout.assigned_by_id,
        assigned_by_name: workout.assigned_by_name.as_deref(),
        created_at: workout.created_at,
    }
}
