use itertools::Itertools;
use uuid::Uuid;

use super::types::Exercise;
use crate::limits;
use crate::sync::record::RecordData;
use crate::sync::types::SyncRecord;
use crate::validation::{Validator, trim_text};

impl RecordData for Exercise {
    fn normalize(&mut self) {
        trim_text(&mut self.name);
        self.secondary_muscles = self.secondary_muscles.drain(..).unique().collect();
    }

    fn validate(&self, validator: &mut Validator) {
        validator.check_text("name", &self.name, limits::EXERCISE_NAME_LENGTH);
        validator.check_count("mediaIds", &self.media_ids, limits::MEDIA_PER_EXERCISE);
    }

    fn set_server_fields(&mut self, owner_id: Uuid, stored: Option<&SyncRecord>) {
        self.owner_id = owner_id;
        self.is_custom = true;
        self.source_exercise_id = match stored {
            Some(SyncRecord::Exercise(stored)) => stored.source_exercise_id,
            _ => None,
        };
    }

    fn clear_content(&mut self) {
        self.name.clear();
        self.secondary_muscles.clear();
        self.media_ids.clear();
    }

    fn list_media_references(&self) -> Vec<(&'static str, Uuid)> {
        self.media_ids.iter().map(|&id| ("mediaIds", id)).collect()
    }
}
