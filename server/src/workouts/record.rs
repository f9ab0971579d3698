use std::collections::BTreeSet;

use uuid::Uuid;

use super::types::{Workout, WorkoutItem};
use crate::exercises::muscles::{TrainedMuscles, list_trained_muscles};
use crate::exercises::types::ExercisesById;
use crate::limits;
use crate::sync::record::RecordData;
use crate::sync::types::SyncRecord;
use crate::timestamp::Timestamp;
use crate::validation::{Validator, trim_optional_text, trim_text};
use crate::visibility::Visibility;
use crate::weight::round_weight;

impl Workout {
    pub fn count_sets(&self) -> i32 {
        self.items.iter().map(|item| item.target_sets).sum()
    }

    pub fn list_trained_muscles(&self, exercises: &ExercisesById) -> TrainedMuscles {
        let set_counts = self
            .items
            .iter()
            .map(|item| (item.exercise_id, item.target_sets as usize));
        list_trained_muscles(set_counts, exercises)
    }

    pub fn get_schedule_updated_at(&self) -> Timestamp {
        self.schedule_updated_at.unwrap_or(self.updated_at)
    }

    /// Returns the last change of the weekdays once `self` replaces `stored`.
    fn derive_schedule_updated_at(&self, stored: Option<&Self>) -> Timestamp {
        // A device that was offline can push the change together with later edits.
        let device_time = self.get_schedule_updated_at().min(self.updated_at);
        let Some(stored) = stored else {
            return device_time;
        };
        let stored_time = stored.get_schedule_updated_at();
        if BTreeSet::from_iter(&self.scheduled_weekdays)
            == BTreeSet::from_iter(&stored.scheduled_weekdays)
        {
            stored_time
        } else if device_time > stored_time {
            device_time
        } else {
            // This edit brings back weekdays that `stored` had replaced.
            self.updated_at
        }
    }
}

impl RecordData for Workout {
    fn normalize(&mut self) {
        trim_text(&mut self.title);
        trim_optional_text(&mut self.description);
        self.scheduled_weekdays.sort_unstable();
        self.scheduled_weekdays.dedup();
        self.schedule_updated_at =
            (!self.scheduled_weekdays.is_empty()).then(|| self.get_schedule_updated_at());
        self.items.sort_by_key(|item| item.position);
        for (item, position) in self.items.iter_mut().zip(0..) {
            item.position = position;
            item.target_weight_kg = item.target_weight_kg.map(round_weight);
            trim_optional_text(&mut item.note);
        }
    }

    fn validate(&self, validator: &mut Validator) {
        validator.check_text("title", &self.title, limits::TITLE_LENGTH);
        validator.check_text("description", &self.description, limits::DESCRIPTION_LENGTH);
        for &weekday in &self.scheduled_weekdays {
            validator.check_integer("scheduledWeekdays", weekday, limits::ISO_WEEKDAY);
        }
        validator.check_list(
            "items",
            &self.items,
            limits::EXERCISES_PER_WORKOUT,
            validate_item,
        );
    }

    fn set_server_fields(&mut self, owner_id: Uuid, stored: Option<&SyncRecord>) {
        let stored = stored.and_then(SyncRecord::as_workout);
        self.owner_id = owner_id;
        self.schedule_updated_at = Some(self.derive_schedule_updated_at(stored));
        self.source_workout_id = stored.and_then(|stored| stored.source_workout_id);
        self.source_post_id = stored.and_then(|stored| stored.source_post_id);
        self.source_author_handle = stored.and_then(|stored| stored.source_author_handle.clone());
        self.assigned_by_id = stored.and_then(|stored| stored.assigned_by_id);
        self.assigned_by_name = stored.and_then(|stored| stored.assigned_by_name.clone());
        self.visibility_locked = stored.is_some_and(|stored| stored.visibility_locked);
        if self.visibility_locked {
            self.visibility = Visibility::Private;
        }
    }

    fn clear_content(&mut self) {
        self.title.clear();
        self.description = None;
        self.visibility = Visibility::Private;
        self.scheduled_weekdays.clear();
        self.schedule_updated_at = None;
        self.items.clear();
        self.source_author_handle = None;
        self.assigned_by_name = None;
    }

    fn list_exercise_ids(&self) -> Vec<Uuid> {
        self.items.iter().map(|item| item.exercise_id).collect()
    }
}

fn validate_item(item: &WorkoutItem, validator: &mut Validator) {
    validator.check_integer("targetSets", item.target_sets, limits::SETS_PER_EXERCISE);
    validator.check_integer("targetReps", item.target_reps, limits::REPS);
    validator.check_integer(
        "targetDurationSec",
        item.target_duration_sec,
        limits::DURATION_SEC,
    );
    validator.check_number("targetWeightKg", item.target_weight_kg, limits::WEIGHT_KG);
    validator.check_integer("restSec", item.rest_sec, limits::REST_SEC);
    validator.check_text("note", &item.note, limits::NOTE_LENGTH);
}
