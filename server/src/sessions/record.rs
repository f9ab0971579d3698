use uuid::Uuid;

use super::types::{PersonalBest, Session, SessionExercise, SetLog};
use crate::error::FieldErrorCode;
use crate::limits;
use crate::sync::record::RecordData;
use crate::sync::types::SyncRecord;
use crate::validation::{Validator, trim_optional_text, trim_text};
use crate::weight::round_weight;

impl RecordData for Session {
    fn normalize(&mut self) {
        trim_text(&mut self.title);
        trim_optional_text(&mut self.note);
        for exercise in &mut self.exercises {
            trim_optional_text(&mut exercise.note);
            for set in &mut exercise.sets {
                set.weight_kg = set.weight_kg.map(round_weight);
            }
        }
    }

    fn validate(&self, validator: &mut Validator) {
        validator.check_text("title", &self.title, limits::TITLE_LENGTH);
        validator.check_text("note", &self.note, limits::NOTE_LENGTH);
        if self.ended_at < self.started_at {
            validator.add_error(
                "endedAt",
                FieldErrorCode::InvalidValue,
                "must not precede startedAt",
            );
        }
        validator.check_integer(
            "utcOffsetMinutes",
            self.utc_offset_minutes,
            limits::UTC_OFFSET_MINUTES,
        );
        validator.check_list(
            "exercises",
            &self.exercises,
            limits::EXERCISES_PER_SESSION,
            validate_exercise,
        );
        validator.check_list(
            "personalBests",
            &self.personal_bests,
            limits::PERSONAL_BESTS_PER_SESSION,
            validate_personal_best,
        );
    }

    fn set_server_fields(&mut self, owner_id: Uuid, _stored: Option<&SyncRecord>) {
        self.user_id = owner_id;
    }

    fn clear_content(&mut self) {
        self.title.clear();
        self.note = None;
        self.exercises.clear();
        self.personal_bests.clear();
    }

    fn list_exercise_ids(&self) -> Vec<Uuid> {
        self.exercises
            .iter()
            .map(|exercise| exercise.exercise_id)
            .collect()
    }
}

fn validate_exercise(exercise: &SessionExercise, validator: &mut Validator) {
    validator.check_text("note", &exercise.note, limits::NOTE_LENGTH);
    validator.check_integer("restSec", exercise.rest_sec, limits::REST_SEC);
    validator.check_list(
        "sets",
        &exercise.sets,
        limits::SETS_PER_EXERCISE,
        validate_set,
    );
}

fn validate_set(set: &SetLog, validator: &mut Validator) {
    validator.check_number("weightKg", set.weight_kg, limits::WEIGHT_KG);
    validator.check_integer("reps", set.reps, limits::REPS);
    validator.check_integer("durationSec", set.duration_sec, limits::DURATION_SEC);
    validator.check_number(
        "distanceMeters",
        set.distance_meters,
        limits::DISTANCE_METERS,
    );
    validator.check_number("rpe", set.rpe, limits::RPE);
    if let Some(rpe) = set.rpe
        && rpe % limits::RPE_STEP != 0.0
    {
        let requirement = format!("must be a multiple of {}, got {rpe}", limits::RPE_STEP);
        validator.add_error("rpe", FieldErrorCode::InvalidValue, requirement);
    }
    let has_measurement =
        set.reps.is_some() || set.duration_sec.is_some() || set.distance_meters.is_some();
    if set.done && !has_measurement {
        let requirement = "is required in a done set without durationSec or distanceMeters";
        validator.add_error("reps", FieldErrorCode::Required, requirement);
    }
}

fn validate_personal_best(best: &PersonalBest, validator: &mut Validator) {
    validator.check_number("value", best.value, limits::METRIC_VALUE);
    validator.check_number("previousValue", best.previous_value, limits::METRIC_VALUE);
    validator.check_number("weightKg", best.weight_kg, limits::WEIGHT_KG);
    validator.check_integer("reps", best.reps, limits::REPS);
}
