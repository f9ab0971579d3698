use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::timestamp::Timestamp;
use crate::workouts::types::{Workout, WorkoutItem};

/// A client's copy of a workout that the viewer assigned.
#[derive(Debug, Serialize, ToSchema)]
pub struct Assignment {
    /// The `baseVersion` of an edit that starts from `workout`.
    pub version: i64,
    pub workout: Workout,
}

/// The fields of a workout that a trainer may write.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct AssignmentContent {
    pub title: String,
    #[schema(required)]
    pub description: Option<String>,
    /// ISO weekdays: 1 is Monday.
    pub scheduled_weekdays: Vec<i32>,
    /// May use the catalogue, the trainer's custom exercises, and those of the client that the
    /// trainer can see.
    pub items: Vec<WorkoutItem>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewAssignment {
    /// Requests with the same key give each client at most one copy.
    pub idempotency_key: Uuid,
    pub client_ids: Vec<Uuid>,
    pub content: AssignmentContent,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignedCopy {
    pub client_id: Uuid,
    pub workout_id: Uuid,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct AssignedCopyList {
    pub copies: Vec<AssignedCopy>,
}

/// `deviceId`, `mutationId`, `baseVersion` and `updatedAt` mean the same as in a push.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignmentEdit {
    pub device_id: Uuid,
    pub mutation_id: i64,
    pub base_version: i64,
    pub updated_at: Timestamp,
    pub content: AssignmentContent,
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct WithdrawalParams {
    /// The version that the trainer saw. Absent means none. The client receives content that is
    /// newer as a `SyncConflict`.
    pub base_version: Option<i64>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct AssignmentEditResult {
    pub status: AssignmentEditStatus,
}

/// In a conflict, the client receives the losing copy as a `SyncConflict`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AssignmentEditStatus {
    Applied,
    Replayed,
    ConflictWon,
    ConflictLost,
}
