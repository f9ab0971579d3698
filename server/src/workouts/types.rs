use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::exercises::types::{ExerciseSummary, MuscleGroup};
use crate::timestamp::Timestamp;
use crate::users::types::UserSummary;
use crate::visibility::Visibility;
use crate::weight::WeightUnit;

/// A training plan. The server sets `ownerId`, `visibilityLocked`, and the source and assignment
/// fields.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Workout {
    pub id: Uuid,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub deleted: bool,
    pub owner_id: Uuid,
    pub title: String,
    #[schema(required)]
    pub description: Option<String>,
    pub visibility: Visibility,
    /// ISO weekdays: 1 is Monday.
    pub scheduled_weekdays: Vec<i32>,
    /// The last change of `scheduledWeekdays`, or absent if there are none. `updatedAt` takes its
    /// place in a workout that has weekdays and lacks it.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub schedule_updated_at: Option<Timestamp>,
    pub items: Vec<WorkoutItem>,
    #[schema(required)]
    pub source_workout_id: Option<Uuid>,
    #[schema(required)]
    pub source_post_id: Option<Uuid>,
    /// Null with a source id set if the owner can no longer see the source.
    #[schema(required)]
    pub source_author_handle: Option<String>,
    /// True for a copy of content that was not public. Such a copy stays private.
    pub visibility_locked: bool,
    #[schema(required)]
    pub assigned_by_id: Option<Uuid>,
    #[schema(required)]
    pub assigned_by_name: Option<String>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WorkoutItem {
    pub id: Uuid,
    pub exercise_id: Uuid,
    pub position: i32,
    pub target_sets: i32,
    #[schema(required)]
    pub target_reps: Option<i32>,
    #[schema(required)]
    pub target_duration_sec: Option<i32>,
    #[schema(required)]
    pub target_weight_kg: Option<f64>,
    pub entered_unit: WeightUnit,
    #[schema(required)]
    pub rest_sec: Option<i32>,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub superset_group: Option<i32>,
}

/// The parts of a workout that every permitted viewer may read.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WorkoutDetail {
    pub id: Uuid,
    pub author: UserSummary,
    pub title: String,
    #[schema(required)]
    pub description: Option<String>,
    pub visibility: Visibility,
    pub items: Vec<WorkoutItem>,
    /// Each exercise that `items` refers to, once.
    pub exercises: Vec<ExerciseSummary>,
    pub save_count: i32,
    /// The viewer's copy of this workout.
    #[schema(required)]
    pub saved_copy_id: Option<Uuid>,
}

/// A workout as a list row.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WorkoutSummary {
    pub id: Uuid,
    pub author: UserSummary,
    pub title: String,
    pub exercise_count: i32,
    pub set_count: i32,
    /// Primary muscle groups, the one with the most sets first.
    pub muscle_groups: Vec<MuscleGroup>,
    pub save_count: i32,
    /// The viewer's copy of this workout.
    #[schema(required)]
    pub saved_copy_id: Option<Uuid>,
}

/// One mutation of a workout. The fields mean the same as in a push.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WorkoutWrite {
    pub device_id: Uuid,
    pub mutation_id: i64,
    #[schema(required)]
    pub base_version: Option<i64>,
    pub workout: Workout,
}
