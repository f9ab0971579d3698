use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::timestamp::Timestamp;
use crate::weight::WeightUnit;

/// A finished training session. The server sets `userId`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub id: Uuid,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub deleted: bool,
    pub user_id: Uuid,
    /// The workout that the session started from. It need not exist.
    #[schema(required)]
    pub workout_id: Option<Uuid>,
    pub title: String,
    #[schema(required)]
    pub note: Option<String>,
    pub started_at: Timestamp,
    pub ended_at: Timestamp,
    pub utc_offset_minutes: i32,
    pub exercises: Vec<SessionExercise>,
    pub personal_bests: Vec<PersonalBest>,
    #[schema(required)]
    pub import_id: Option<Uuid>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionExercise {
    pub id: Uuid,
    pub exercise_id: Uuid,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub rest_sec: Option<i32>,
    #[schema(required)]
    pub superset_group: Option<i32>,
    pub sets: Vec<SetLog>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetLog {
    pub id: Uuid,
    pub index: i32,
    pub set_type: SetType,
    #[schema(required)]
    pub weight_kg: Option<f64>,
    pub entered_unit: WeightUnit,
    #[schema(required)]
    pub reps: Option<i32>,
    #[schema(required)]
    pub duration_sec: Option<i32>,
    #[schema(required)]
    pub distance_meters: Option<f64>,
    #[schema(required)]
    pub rpe: Option<f64>,
    /// The server recalculates this on every write.
    #[schema(required)]
    pub est_max_kg: Option<f64>,
    pub done: bool,
    #[schema(required)]
    pub completed_at: Option<Timestamp>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SetType {
    Normal,
    Warmup,
    Drop,
    Failure,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PersonalBest {
    pub exercise_id: Uuid,
    pub set_log_id: Uuid,
    pub kind: PersonalBestKind,
    pub value: f64,
    pub previous_value: f64,
    #[schema(required)]
    pub weight_kg: Option<f64>,
    pub entered_unit: WeightUnit,
    #[schema(required)]
    pub reps: Option<i32>,
}

/// Ordered by prominence: a card shows the first kind that the session has.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PersonalBestKind {
    EstimatedMax,
    Reps,
    Assistance,
    Duration,
    Distance,
    Weight,
    RepsAtWeight,
}
