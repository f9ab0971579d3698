use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::exercises::types::{MeasurementType, MuscleGroup};
use crate::posts::types::GraphSummary;
use crate::sessions::types::PersonalBestKind;
use crate::weight::WeightUnit;

/// What the card of a post shows.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum PostContent {
    Workout(WorkoutContent),
    Session(SessionContent),
    Graph(GraphContent),
    Timeline(TimelineContent),
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WorkoutContent {
    pub title: String,
    pub exercise_count: usize,
    pub set_count: i32,
    /// Primary muscle groups, the one with the most sets first.
    pub muscle_groups: Vec<MuscleGroup>,
    pub secondary_muscles: Vec<MuscleGroup>,
    /// The first two of `exerciseCount` items.
    pub exercises: Vec<WorkoutItemPreview>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WorkoutItemPreview {
    pub name: String,
    pub target_sets: i32,
    #[schema(required)]
    pub target_reps: Option<i32>,
    #[schema(required)]
    pub target_duration_sec: Option<i32>,
}

/// Counts and volume cover done sets except warm-ups.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionContent {
    pub title: String,
    pub duration_sec: i64,
    pub volume_kg: f64,
    pub set_count: usize,
    pub exercise_count: usize,
    /// Primary muscle groups, the one with the most sets first.
    pub muscle_groups: Vec<MuscleGroup>,
    pub secondary_muscles: Vec<MuscleGroup>,
    /// The first two of `exerciseCount` exercises.
    pub exercises: Vec<SessionExercisePreview>,
    /// The most prominent personal best.
    #[schema(required)]
    pub personal_best: Option<PersonalBestPreview>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionExercisePreview {
    pub name: String,
    pub measurement_type: MeasurementType,
    pub set_count: usize,
    pub best_set: SetPreview,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetPreview {
    #[schema(required)]
    pub weight_kg: Option<f64>,
    pub entered_unit: WeightUnit,
    #[schema(required)]
    pub reps: Option<i32>,
    #[schema(required)]
    pub duration_sec: Option<i32>,
    #[schema(required)]
    pub distance_meters: Option<f64>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PersonalBestPreview {
    pub exercise_name: String,
    pub kind: PersonalBestKind,
    pub value: f64,
    #[schema(required)]
    pub weight_kg: Option<f64>,
    pub entered_unit: WeightUnit,
    #[schema(required)]
    pub reps: Option<i32>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GraphContent {
    pub exercise_name: String,
    pub graph: GraphSummary,
}

/// A part that the author left out is null.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimelineContent {
    pub date: NaiveDate,
    #[schema(required)]
    pub weight_kg: Option<f64>,
    pub entered_unit: WeightUnit,
    #[schema(required)]
    pub note: Option<String>,
}
