use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::take_lost_edits;
use crate::activity::queries::record_activity;
use crate::activity::types::{ActivityKind, NewActivity};

/// Tells the trainer of each stored edit of theirs that has since lost a conflict, as when the
/// client pushes a later offline edit. Call it after writing a conflict of the client.
pub async fn report_lost_edits(connection: &mut PgConnection, client_id: Uuid) -> sqlx::Result<()> {
    for edit in take_lost_edits(connection, client_id).await? {
        let activity = NewActivity {
            workout_id: edit.workout_id,
            workout_title: edit.workout_title,
            ..NewActivity::new(ActivityKind::AssignmentConflict, client_id, edit.trainer_id)
        };
        record_activity(&mut *connection, activity).await?;
    }
    Ok(())
}
