use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::body_entries::types::BodyEntry;
use crate::error::ErrorBody;
use crate::exercises::types::Exercise;
use crate::posts::types::Post;
use crate::sessions::types::Session;
use crate::timestamp::Timestamp;
use crate::workouts::types::Workout;

/// The unit of sync.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", content = "data", rename_all = "snake_case")]
pub enum SyncRecord {
    Exercise(Exercise),
    Workout(Workout),
    Session(Session),
    BodyEntry(BodyEntry),
    Post(Post),
}

#[derive(Debug, Serialize, ToSchema)]
pub struct VersionedRecord {
    /// The owner's sync counter at the last write of the record.
    pub version: i64,
    pub record: SyncRecord,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushRequest {
    pub device_id: Uuid,
    /// At most 100, applied in order.
    pub mutations: Vec<Mutation>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Mutation {
    /// Strictly increases for one device and record. A mutation at or below the last accepted one
    /// has no effect.
    pub mutation_id: i64,
    /// The record's version when editing began, or null for a new record.
    #[schema(required)]
    pub base_version: Option<i64>,
    // Parsed separately, so that a malformed record fails alone and not with its batch.
    #[schema(value_type = SyncRecord)]
    pub record: Box<RawValue>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct PushResponse {
    /// One result per mutation, in the same order.
    pub results: Vec<PushResult>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct PushResult {
    pub status: PushStatus,
    /// The server's record after the request, or null if the viewer has no such record.
    #[schema(required)]
    pub current: Option<VersionedRecord>,
    /// Set for `invalid` and `missing_reference`.
    #[schema(required)]
    pub error: Option<ErrorBody>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PushStatus {
    Applied,
    Replayed,
    Conflict,
    Invalid,
    MissingReference,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PullParams {
    /// `cursor` of the previous response. Absent or 0 pulls everything.
    pub cursor: Option<i64>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PullResponse {
    /// In version order, tombstones included. A tombstone keeps no text, items or sets.
    pub records: Vec<VersionedRecord>,
    pub conflicts: Vec<SyncConflict>,
    pub cursor: i64,
    pub has_more: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncConflict {
    pub id: Uuid,
    /// The losing copy.
    pub record: SyncRecord,
    pub created_at: Timestamp,
    pub resolved: bool,
}
