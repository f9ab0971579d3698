use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::follows::types::FollowState;
use crate::media::url::MediaUrl;

/// How a user appears on a card or in a list.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserSummary {
    pub id: Uuid,
    pub handle: String,
    pub display_name: String,
    #[schema(required)]
    pub avatar_media_id: Option<Uuid>,
    /// Null until the image is ready.
    #[schema(required)]
    pub avatar_url: Option<MediaUrl>,
    #[schema(required)]
    pub gym: Option<String>,
    pub is_trainer: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserProfile {
    pub user: UserSummary,
    #[schema(required)]
    pub trainer_bio: Option<String>,
    pub follower_count: i32,
    pub following_count: i32,
    /// The user's shared workouts that the viewer may see.
    pub workout_count: i64,
    pub approves_followers: bool,
    pub follow_state: FollowState,
    pub follows_viewer: bool,
}
