use std::ops::RangeInclusive;

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::exercises::types::MuscleGroup;
use crate::pagination::Cursor;
use crate::workouts::types::WorkoutSummary;

/// A filter on the number of exercises in a workout.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExerciseCountFilter {
    OneToThree,
    FourToSix,
    SevenOrMore,
}

impl ExerciseCountFilter {
    fn to_range(self) -> RangeInclusive<i32> {
        match self {
            Self::OneToThree => 1..=3,
            Self::FourToSix => 4..=6,
            Self::SevenOrMore => 7..=i32::MAX,
        }
    }
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct WorkoutSearchParams {
    /// Each word must be a prefix of a word in the title or in an exercise name.
    pub q: Option<String>,
    /// A primary muscle group of one of the exercises.
    pub muscle: Option<MuscleGroup>,
    pub count: Option<ExerciseCountFilter>,
}

impl WorkoutSearchParams {
    pub fn get_exercise_count_bounds(&self) -> (Option<i32>, Option<i32>) {
        let bounds = self.count.map(|filter| filter.to_range().into_inner());
        bounds.unzip()
    }
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct UserSearchParams {
    /// Each word must be a prefix of a word in the handle, display name or gym. Empty text matches
    /// nobody.
    pub q: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SearchSuggestions {
    pub terms: Vec<String>,
    /// True if `terms` are spelled like `q`, and false if they are popular exercise names.
    pub is_correction: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExplorePage {
    pub workouts: Vec<WorkoutSummary>,
    /// Null on the last page.
    #[schema(required, value_type = Option<String>)]
    pub next_cursor: Option<Cursor>,
}
