use std::collections::HashMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::timestamp::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "muscle_group", rename_all = "snake_case")]
pub enum MuscleGroup {
    Chest,
    Back,
    LowerBack,
    Traps,
    Shoulders,
    Biceps,
    Triceps,
    Forearms,
    Core,
    Glutes,
    Quadriceps,
    Hamstrings,
    Adductors,
    Calves,
    Neck,
    FullBody,
    Cardio,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "equipment", rename_all = "snake_case")]
pub enum Equipment {
    Barbell,
    Dumbbell,
    Kettlebell,
    Machine,
    SmithMachine,
    Cable,
    Band,
    Bodyweight,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "measurement_type", rename_all = "snake_case")]
pub enum MeasurementType {
    WeightReps,
    BodyweightReps,
    AssistedReps,
    Duration,
    DistanceDuration,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct Catalogue {
    /// Changes whenever `exercises` changes.
    pub version: String,
    pub exercises: Vec<CatalogueExercise>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CatalogueExercise {
    pub id: Uuid,
    pub name: String,
    pub muscle_group: MuscleGroup,
    pub secondary_muscles: Vec<MuscleGroup>,
    pub equipment: Equipment,
    pub measurement_type: MeasurementType,
    pub aliases: Vec<String>,
}

/// A catalogue or custom exercise, as a response about any user's content describes it.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExerciseSummary {
    pub id: Uuid,
    pub name: String,
    pub muscle_group: MuscleGroup,
    pub secondary_muscles: Vec<MuscleGroup>,
    pub equipment: Equipment,
    pub measurement_type: MeasurementType,
    pub is_custom: bool,
    pub media_ids: Vec<Uuid>,
}

pub type ExercisesById = HashMap<Uuid, ExerciseSummary>;

/// A custom exercise. The server sets `ownerId`, `isCustom` and `sourceExerciseId`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Exercise {
    pub id: Uuid,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub deleted: bool,
    pub owner_id: Uuid,
    pub name: String,
    pub muscle_group: MuscleGroup,
    pub secondary_muscles: Vec<MuscleGroup>,
    pub equipment: Equipment,
    pub measurement_type: MeasurementType,
    pub media_ids: Vec<Uuid>,
    pub is_custom: bool,
    #[schema(required)]
    pub source_exercise_id: Option<Uuid>,
    pub archived: bool,
}
