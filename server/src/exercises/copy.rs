//! Gives a user their own equivalent of another user's custom exercises.

use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::Exercise;
use crate::sync::types::SyncRecord;
use crate::sync::writer::RecordWriter;
use crate::timestamp::Timestamp;
use crate::workouts::types::WorkoutItem;

struct ForeignExercise {
    document: Json<SyncRecord>,
    matching_id: Option<Uuid>,
}

/// Points each item that uses another user's custom exercise at a matching exercise of the writer's
/// owner, or else at a new copy. The caller has checked access to the source of `items`.
pub async fn copy_missing_exercises(
    connection: &mut PgConnection,
    writer: &mut RecordWriter,
    items: &mut [WorkoutItem],
) -> sqlx::Result<()> {
    let exercise_ids: Vec<_> = items.iter().map(|item| item.exercise_id).collect();
    for foreign in list_foreign_exercises(connection, writer.owner_id(), &exercise_ids).await? {
        let SyncRecord::Exercise(source) = foreign.document.0 else {
            continue;
        };
        let source_id = source.id;
        let own_id = foreign
            .matching_id
            .unwrap_or_else(|| write_copy(writer, source));
        for item in items
            .iter_mut()
            .filter(|item| item.exercise_id == source_id)
        {
            item.exercise_id = own_id;
        }
    }
    Ok(())
}

fn write_copy(writer: &mut RecordWriter, source: Exercise) -> Uuid {
    let (id, now) = (Uuid::new_v4(), Timestamp::now());
    writer.write_as_server(SyncRecord::Exercise(Exercise {
        id,
        created_at: now,
        updated_at: now,
        owner_id: writer.owner_id(),
        source_exercise_id: Some(source.id),
        archived: false,
        ..source
    }));
    id
}

/// A match is an earlier copy, or else an exercise with the same normalized name and measurement
/// type, the owner's before the catalogue's.
async fn list_foreign_exercises(
    connection: &mut PgConnection,
    owner_id: Uuid,
    exercise_ids: &[Uuid],
) -> sqlx::Result<Vec<ForeignExercise>> {
    sqlx::query_as!(
        ForeignExercise,
        r#"
        select record.document as "document: _",
            coalesce(
                (
                    select id from exercises
                    where owner_id = $1 and source_exercise_id = source.id
                    limit 1
                ),
                (
                    select id from exercises
                    where (owner_id = $1 or owner_id is null)
                        and normalized_name = source.normalized_name
                        and measurement_type = source.measurement_type
                    order by owner_id nulls last, id
                    limit 1
                )
            ) as matching_id
        from exercises source
        join sync_records record on record.id = source.id
        where source.id = any($2) and source.owner_id <> $1
        "#,
        owner_id,
        exercise_ids,
    )
    .fetch_all(connection)
    .await
}
