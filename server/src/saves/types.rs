use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::sync::types::VersionedRecord;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveResponse {
    /// The viewer's copy.
    pub workout_id: Uuid,
    /// The custom exercises that the copy uses, then the copy.
    pub records: Vec<VersionedRecord>,
}
