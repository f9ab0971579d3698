use std::cmp::Reverse;

use itertools::Itertools;
use uuid::Uuid;

use super::types::{ExercisesById, MuscleGroup};

pub struct TrainedMuscles {
    /// The group with the most sets first, then in order of first occurrence.
    pub primary: Vec<MuscleGroup>,
    /// Excludes the primary groups.
    pub secondary: Vec<MuscleGroup>,
}

/// `set_counts` holds an exercise id and its number of sets.
pub fn list_trained_muscles(
    set_counts: impl Iterator<Item = (Uuid, usize)>,
    exercises: &ExercisesById,
) -> TrainedMuscles {
    let exercise_per_set: Vec<_> = set_counts
        .flat_map(|(exercise_id, set_count)| std::iter::repeat_n(exercise_id, set_count))
        .filter_map(|exercise_id| exercises.get(&exercise_id))
        .collect();
    let group_per_set = exercise_per_set
        .iter()
        .map(|exercise| exercise.muscle_group);
    let set_count_by_group = group_per_set.clone().counts();

    let primary: Vec<_> = group_per_set
        .unique()
        .sorted_by_key(|group| Reverse(set_count_by_group.get(group)))
        .collect();
    let secondary = exercise_per_set
        .iter()
        .flat_map(|exercise| exercise.secondary_muscles.iter().copied())
        .filter(|group| !primary.contains(group))
        .unique()
        .collect();
    TrainedMuscles { primary, secondary }
}
