//! Keeps `sourceAuthorHandle` and `assignedByName` current.
//!
//! They are refreshed when the copy's owner pulls. A deletion, block or rename therefore needs no
//! write to each of the users who hold a copy.

use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::types::Workout;
use crate::error::ApiResult;
use crate::sync::types::SyncRecord;
use crate::sync::writer::RecordWriter;

struct Attribution {
    workout_id: Uuid,
    source_author_handle: Option<String>,
    assigned_by_name: Option<String>,
}

pub async fn refresh_attributions(connection: &mut PgConnection, owner_id: Uuid) -> ApiResult<()> {
    let attributions = list_changed_attributions(connection, owner_id).await?;
    if attributions.is_empty() {
        return Ok(());
    }

    let mut transaction = connection.begin().await?;
    let mut writer = RecordWriter::lock(&mut transaction, owner_id).await?;
    let workout_ids: Vec<_> = attributions.iter().map(|row| row.workout_id).collect();
    writer.load_records(&mut transaction, &workout_ids).await?;
    for attribution in attributions {
        if let Some(SyncRecord::Workout(workout)) = writer.get_record(attribution.workout_id) {
            writer.refresh_server_fields(SyncRecord::Workout(Workout {
                source_author_handle: attribution.source_author_handle,
                assigned_by_name: attribution.assigned_by_name,
                ..workout.clone()
            }));
        }
    }
    writer.flush(&mut transaction).await?;
    Ok(transaction.commit().await?)
}

async fn list_changed_attributions(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Attribution>> {
    sqlx::query_as!(
        Attribution,
        r#"
        select copy.id as workout_id,
            author.handle as source_author_handle,
            trainer.display_name as "assigned_by_name?"
        from workouts copy
        left join users author on author.id = coalesce(
            (select owner_id from visible_workouts($1) where id = copy.source_workout_id),
            (select author_id from visible_posts($1) where id = copy.source_post_id)
        )
        left join lateral (
            select display_name from visible_users($1) where id = copy.assigned_by_id limit 1
        ) trainer on true
        where copy.owner_id = $1
            and num_nonnulls(copy.source_id, copy.assigned_by_id, copy.assigned_by_name) > 0
            and (copy.source_author_handle, copy.assigned_by_name)
                is distinct from (author.handle, trainer.display_name)
        "#,
        owner_id,
    )
    .fetch_all(connection)
    .await
}
