use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::timestamp::Timestamp;
use crate::users::types::UserSummary;

/// An invite that is neither used, revoked nor expired.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrainerInvite {
    pub id: Uuid,
    pub code: String,
    pub expires_at: Timestamp,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct InviteCodeInput {
    /// Case, white space and hyphens are ignored.
    pub code: String,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct TrainerProfile {
    pub user: UserSummary,
    pub bio: String,
}
