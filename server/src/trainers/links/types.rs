use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::timestamp::Timestamp;
use crate::trainers::invites::types::TrainerProfile;

/// An active link, as its client sees it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrainerLink {
    pub id: Uuid,
    pub trainer: TrainerProfile,
    pub joined_at: Timestamp,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct OwnTrainer {
    /// Null if the viewer has no trainer.
    #[schema(required)]
    pub link: Option<TrainerLink>,
}
