use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::catalogue::CATALOGUE;
use super::types::{Equipment, Exercise, MeasurementType, MuscleGroup};

#[derive(Serialize)]
struct ExerciseRow<'a> {
    id: Uuid,
    owner_id: Option<Uuid>,
    name: &'a str,
    muscle_group: MuscleGroup,
    secondary_muscles: &'a [MuscleGroup],
    equipment: Equipment,
    measurement_type: MeasurementType,
    media_ids: &'a [Uuid],
    source_exercise_id: Option<Uuid>,
}

/// An exercise that was removed from the catalogue keeps its row, since records may refer to it.
pub async fn store_catalogue(connection: &mut PgConnection) -> sqlx::Result<()> {
    let rows = CATALOGUE.exercises.iter().map(|entry| ExerciseRow {
        id: entry.id,
        owner_id: None,
        name: &entry.name,
        muscle_group: entry.muscle_group,
        secondary_muscles: &entry.secondary_muscles,
        equipment: entry.equipment,
        measurement_type: entry.measurement_type,
        media_ids: &[],
        source_exercise_id: None,
    });
    upsert_rows(connection, rows.collect()).await
}

pub async fn project_exercises(
    connection: &mut PgConnection,
    exercises: &[&Exercise],
) -> sqlx::Result<()> {
    let rows = exercises.iter().map(|exercise| ExerciseRow {
        id: exercise.id,
        owner_id: Some(exercise.owner_id),
        name: &exercise.name,
        muscle_group: exercise.muscle_group,
        secondary_muscles: &exercise.secondary_muscles,
        equipment: exercise.equipment,
        measurement_type: exercise.measurement_type,
        media_ids: &exercise.media_ids,
        source_exercise_id: exercise.source_exercise_id,
    });
    upsert_rows(connection, rows.collect()).await
}

async fn upsert_rows(
    connection: &mut PgConnection,
    rows: Vec<ExerciseRow<'_>>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        insert into exercises (
            id, owner_id, name, muscle_group, secondary_muscles, equipment, measurement_type,
            media_ids, source_exercise_id
        )
        select id, owner_id, name, muscle_group, secondary_muscles, equipment, measurement_type,
            media_ids, source_exercise_id
        from jsonb_populate_recordset(null::exercises, $1)
        on conflict (id) do update
        set name = excluded.name,
            muscle_group = excluded.muscle_group,
            secondary_muscles = excluded.secondary_muscles,
            equipment = excluded.equipment,
            measurement_type = excluded.measurement_type,
            media_ids = excluded.media_ids
        where exercises.owner_id is not distinct from excluded.owner_id
        ",
        Json(rows) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}
