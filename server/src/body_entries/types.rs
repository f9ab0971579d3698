use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::timestamp::Timestamp;
use crate::weight::WeightUnit;

/// One entry of the body timeline. The server sets `userId`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BodyEntry {
    pub id: Uuid,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub deleted: bool,
    pub user_id: Uuid,
    /// A calendar date with no time zone.
    pub date: NaiveDate,
    #[schema(required)]
    pub weight_kg: Option<f64>,
    pub entered_unit: WeightUnit,
    #[schema(required)]
    pub photo_media_id: Option<Uuid>,
    #[schema(required)]
    pub note: Option<String>,
    /// The entry's posts are hidden while this is false.
    pub shared: bool,
    #[schema(required)]
    pub import_id: Option<Uuid>,
}
