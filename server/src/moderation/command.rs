use clap::Subcommand;
use sqlx::PgPool;
use uuid::Uuid;

use super::{content, reports, users};
use crate::config::StorageConfig;
use crate::storage::DownloadUrlSigner;

#[derive(Subcommand)]
pub enum ModerationCommand {
    /// Print the unresolved reports, oldest first
    ListReports,
    /// Print a short-lived URL for each image or video of a report
    ShowMedia {
        report_id: Uuid,
        #[command(flatten)]
        storage: Box<StorageConfig>,
    },
    /// Resolve a report without acting on its target
    DismissReport { report_id: Uuid },
    /// Hide a post from every user
    RemovePost { post_id: Uuid },
    /// Hide a workout from everyone but its owner, and its posts from every user
    RemoveWorkout { workout_id: Uuid },
    /// Delete a comment
    RemoveComment { comment_id: Uuid },
    /// Refuse a user's requests, and hide their profile and content
    SuspendUser { user_id: Uuid },
    /// End a user's suspension
    ReinstateUser { user_id: Uuid },
}

impl ModerationCommand {
    /// Runs the command in one transaction, and returns the text to print.
    pub async fn run(self, pool: &PgPool) -> anyhow::Result<String> {
        let mut transaction = pool.begin().await?;
        let connection = &mut *transaction;
        let output = match self {
            Self::ListReports => reports::format_unresolved_reports(connection).await,
            Self::ShowMedia { report_id, storage } => {
                let signer = DownloadUrlSigner::new(*storage);
                reports::format_media_urls(connection, &signer, report_id).await
            }
            Self::DismissReport { report_id } => {
                reports::dismiss_report(connection, report_id).await
            }
            Self::RemovePost { post_id } => content::remove_post(connection, post_id).await,
            Self::RemoveWorkout { workout_id } => {
                content::remove_workout(connection, workout_id).await
            }
            Self::RemoveComment { comment_id } => {
                content::remove_comment(connection, comment_id).await
            }
            Self::SuspendUser { user_id } => users::suspend_user(connection, user_id).await,
            Self::ReinstateUser { user_id } => users::reinstate_user(connection, user_id).await,
        }?;
        transaction.commit().await?;
        Ok(output)
    }
}
