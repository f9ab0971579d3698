use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::media::url::MediaUrl;
use crate::timestamp::Timestamp;
use crate::weight::WeightUnit;

/// The viewer's own profile and settings.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub id: Uuid,
    /// Null until profile setup. Other users cannot see an account without a handle.
    #[schema(required)]
    pub handle: Option<String>,
    pub display_name: String,
    #[schema(required)]
    pub avatar_media_id: Option<Uuid>,
    /// Null until the image is ready.
    #[schema(required)]
    pub avatar_url: Option<MediaUrl>,
    #[schema(required)]
    pub gym: Option<String>,
    pub unit: WeightUnit,
    pub default_rest_sec: i32,
    pub is_trainer: bool,
    #[schema(required)]
    pub trainer_bio: Option<String>,
    pub approves_followers: bool,
    pub created_at: Timestamp,
    /// The current `Catalogue.version`. A cached catalogue with another version is stale.
    pub catalogue_version: String,
}

/// An absent field keeps its value.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountUpdate {
    #[schema(nullable = false)]
    pub handle: Option<String>,
    #[schema(nullable = false)]
    pub display_name: Option<String>,
    /// An image of the viewer, which need not be uploaded yet. Null clears the avatar.
    #[serde(default, with = "serde_with::rust::double_option")]
    #[schema(value_type = Option<Uuid>)]
    pub avatar_media_id: Option<Option<Uuid>>,
    /// An empty string clears the gym.
    #[schema(nullable = false)]
    pub gym: Option<String>,
    #[schema(nullable = false)]
    pub unit: Option<WeightUnit>,
    #[schema(nullable = false)]
    pub default_rest_sec: Option<i32>,
    #[schema(nullable = false)]
    pub approves_followers: Option<bool>,
}
