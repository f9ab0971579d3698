//! Values derived from the sets of a session.

use std::cmp::Ordering;

use super::types::{Session, SessionExercise, SetLog, SetType};
use crate::exercises::types::MeasurementType;

impl Session {
    /// Returns what a session post shows: done sets, without notes or completion times.
    pub fn list_posted_exercises(&self) -> Vec<SessionExercise> {
        let posted_exercises = self.exercises.iter().map(|exercise| {
            let done_sets = exercise.sets.iter().filter(|set| set.done);
            SessionExercise {
                id: exercise.id,
                exercise_id: exercise.exercise_id,
                note: None,
                rest_sec: exercise.rest_sec,
                superset_group: exercise.superset_group,
                sets: done_sets
                    .map(|set| SetLog {
                        completed_at: None,
                        ..*set
                    })
                    .collect(),
            }
        });
        posted_exercises
            .filter(|exercise| !exercise.sets.is_empty())
            .collect()
    }
}

impl SessionExercise {
    pub fn count_working_sets(&self) -> usize {
        self.iter_working_sets().count()
    }

    /// Sums lifted weight × reps. Assistance is not volume.
    pub fn calculate_volume_kg(&self, measurement_type: MeasurementType) -> f64 {
        if !matches!(
            measurement_type,
            MeasurementType::WeightReps | MeasurementType::BodyweightReps
        ) {
            return 0.0;
        }
        self.iter_working_sets()
            .filter_map(|set| Some(set.weight_kg? * f64::from(set.reps?)))
            .sum()
    }

    /// Returns `None` if the exercise has no working set.
    pub fn find_best_set(&self, measurement_type: MeasurementType) -> Option<&SetLog> {
        self.iter_working_sets().max_by(|first, second| {
            rank_set(first, measurement_type)
                .partial_cmp(&rank_set(second, measurement_type))
                .unwrap_or(Ordering::Equal)
        })
    }

    /// A working set is done and is not a warm-up.
    fn iter_working_sets(&self) -> impl Iterator<Item = &SetLog> {
        self.sets
            .iter()
            .filter(|set| set.done && set.set_type != SetType::Warmup)
    }
}

/// Returns the value that the exercise's graph plots, then a tiebreaker. Greater is better.
fn rank_set(set: &SetLog, measurement_type: MeasurementType) -> (f64, f64) {
    let weight_kg = set.weight_kg.unwrap_or_default();
    let reps = f64::from(set.reps.unwrap_or_default());
    let duration_sec = f64::from(set.duration_sec.unwrap_or_default());
    match measurement_type {
        MeasurementType::WeightReps => (set.est_max_kg.unwrap_or_default(), reps),
        MeasurementType::BodyweightReps => (reps, weight_kg),
        MeasurementType::AssistedReps => (-weight_kg, reps),
        MeasurementType::Duration => (duration_sec, weight_kg),
        MeasurementType::DistanceDuration => {
            (set.distance_meters.unwrap_or_default(), -duration_sec)
        }
    }
}
