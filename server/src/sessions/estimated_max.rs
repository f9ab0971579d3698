use std::collections::HashMap;

use uuid::Uuid;

use super::types::{PersonalBestKind, Session};
use crate::exercises::types::MeasurementType;
use crate::weight::round_weight;

const MAX_ESTIMATED_REPS: i32 = 30;

impl Session {
    /// Replaces the estimates that the device sent, in sets and in personal bests. Drops an
    /// estimated-max personal best whose set has no estimate.
    pub fn recalculate_estimates(&mut self, measurement_types: &HashMap<Uuid, MeasurementType>) {
        let mut estimates_by_set_id = HashMap::new();
        for exercise in &mut self.exercises {
            let measurement_type = measurement_types.get(&exercise.exercise_id);
            for set in &mut exercise.sets {
                set.est_max_kg = measurement_type.and_then(|&measurement_type| {
                    calculate_estimated_max(measurement_type, set.weight_kg, set.reps)
                });
                estimates_by_set_id.extend(set.est_max_kg.map(|estimate| (set.id, estimate)));
            }
        }

        self.personal_bests.retain_mut(|personal_best| {
            if personal_best.kind != PersonalBestKind::EstimatedMax {
                return true;
            }
            let Some(&estimate) = estimates_by_set_id.get(&personal_best.set_log_id) else {
                return false;
            };
            personal_best.value = estimate;
            true
        });
    }
}

/// Returns the Epley estimate in kg for a `weight_reps` set with a weight and at most 30 reps.
fn calculate_estimated_max(
    measurement_type: MeasurementType,
    weight_kg: Option<f64>,
    reps: Option<i32>,
) -> Option<f64> {
    if measurement_type != MeasurementType::WeightReps {
        return None;
    }
    let weight_kg = weight_kg.filter(|&weight_kg| weight_kg > 0.0)?;
    match reps? {
        1 => Some(weight_kg),
        reps @ 2..=MAX_ESTIMATED_REPS => {
            Some(round_weight(weight_kg * (1.0 + f64::from(reps) / 30.0)))
        }
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use serde::Deserialize;

    use super::*;

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct TestCase {
        name: String,
        measurement_type: MeasurementType,
        weight_kg: Option<f64>,
        reps: Option<i32>,
        expected_kg: Option<f64>,
    }

    #[test]
    fn calculate_estimated_max_matches_the_cases_shared_with_the_app() {
        let cases: Vec<TestCase> =
            serde_json::from_str(include_str!("../../data/estimated-max-cases.json")).unwrap();

        assert!(!cases.is_empty());
        for case in cases {
            let estimate =
                calculate_estimated_max(case.measurement_type, case.weight_kg, case.reps);
            assert_eq!(estimate, case.expected_kg, "{}", case.name);
        }
    }
}
