use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::context::JobContext;
use crate::account_deletion::confirmation::mail_confirmation;
use crate::account_deletion::removal::purge_deleted_account;
use crate::media::cleanup::{delete_abandoned_uploads, delete_unused_media};
use crate::media::processing::process_media;
use crate::reports::mail::mail_report;

const MEDIA_QUEUE: &str = "media";
const MAINTENANCE_QUEUE: &str = "maintenance";
pub(super) const QUEUE_NAMES: [&str; 2] = [MEDIA_QUEUE, MAINTENANCE_QUEUE];

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Job {
    ProcessMedia { media_id: Uuid },
    DeleteAbandonedUploads { uploaded_before: DateTime<Utc> },
    DeleteUnusedMedia { unreferenced_before: DateTime<Utc> },
    MailReport { report_id: Uuid },
    PurgeAccount { user_id: Uuid },
    MailDeletionConfirmation { confirmation_id: Uuid },
}

impl Job {
    pub async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        match self {
            Self::ProcessMedia { media_id } => process_media(context, media_id).await,
            Self::DeleteAbandonedUploads { uploaded_before } => {
                delete_abandoned_uploads(context, uploaded_before).await
            }
            Self::DeleteUnusedMedia {
                unreferenced_before,
            } => delete_unused_media(context, unreferenced_before).await,
            Self::MailReport { report_id } => mail_report(context, report_id).await,
            Self::PurgeAccount { user_id } => purge_deleted_account(context, user_id).await,
            Self::MailDeletionConfirmation { confirmation_id } => {
                mail_confirmation(context, confirmation_id).await
            }
        }
    }

    /// A user waits for media processing, so no other job may delay it.
    pub(super) fn queue_name(self) -> &'static str {
        match self {
            Self::ProcessMedia { .. } => MEDIA_QUEUE,
            _ => MAINTENANCE_QUEUE,
        }
    }
}
