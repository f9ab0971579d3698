use sqlx::PgConnection;
use uuid::Uuid;

use super::confirmation::enqueue_confirmation;
use crate::jobs::{JobContext, begin_exclusive_transaction};
use crate::media::cleanup::delete_media_of_owner;
use crate::workouts::attribution::refresh_attributions;

/// The user's row is deleted last, so the job stays due until every other step has succeeded.
pub async fn purge_deleted_account(context: &JobContext, user_id: Uuid) -> anyhow::Result<()> {
    let deleted_user = sqlx::query!(
        "select id from users where id = $1 and deleted_at is not null",
        user_id,
    )
    .fetch_optional(&context.pool)
    .await?;
    if deleted_user.is_none() {
        return Ok(());
    }

    clear_name_from_copies(&mut *context.pool.acquire().await?, user_id).await?;
    delete_media_of_owner(context, user_id).await?;

    let mut transaction = begin_exclusive_transaction(&context.pool, user_id).await?;
    clear_name_from_conflicts(&mut transaction, user_id).await?;
    // Foreign keys cascade to the user's other rows.
    let verified_email = sqlx::query_scalar!(
        "delete from users where id = $1 returning verified_email",
        user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(email) = verified_email.flatten() {
        enqueue_confirmation(&mut transaction, &email).await?;
    }
    Ok(transaction.commit().await?)
}

/// Saved and assigned workouts store the user's handle or display name. A pull would clear it, but
/// their owners may never pull again.
async fn clear_name_from_copies(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> anyhow::Result<()> {
    let copy_owner_ids = sqlx::query_scalar!(
        r#"
        select owner_id as "owner_id!" from workouts where assigned_by_id = $1
        union
        select owner_id from workouts
        where source_id in (select id from sync_records where owner_id = $1)
        "#,
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for owner_id in copy_owner_ids {
        refresh_attributions(connection, owner_id).await?;
    }
    Ok(())
}

async fn clear_name_from_conflicts(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        update sync_conflicts
        set document['data'] =
            document['data'] || '{"sourceAuthorHandle": null, "assignedByName": null}'
        where (document #>> '{data,assignedById}')::uuid = $1
            or coalesce(
                document #>> '{data,sourceWorkoutId}', document #>> '{data,sourcePostId}'
            )::uuid in (select id from sync_records where owner_id = $1)
        "#,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
