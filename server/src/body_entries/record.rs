use chrono::{Datelike, NaiveDate};
use uuid::Uuid;

use super::types::BodyEntry;
use crate::limits;
use crate::sync::record::RecordData;
use crate::sync::types::SyncRecord;
use crate::timestamp::YEAR_RANGE;
use crate::validation::{Validator, trim_optional_text};
use crate::weight::round_weight;

impl RecordData for BodyEntry {
    fn normalize(&mut self) {
        self.weight_kg = self.weight_kg.map(round_weight);
        trim_optional_text(&mut self.note);
    }

    fn validate(&self, validator: &mut Validator) {
        validator.check_integer("date", self.date.year(), YEAR_RANGE);
        validator.check_number("weightKg", self.weight_kg, limits::BODY_WEIGHT_KG);
        validator.check_text("note", &self.note, limits::NOTE_LENGTH);
    }

    fn set_server_fields(&mut self, owner_id: Uuid, _stored: Option<&SyncRecord>) {
        self.user_id = owner_id;
    }

    fn clear_content(&mut self) {
        self.weight_kg = None;
        self.photo_media_id = None;
        self.note = None;
        self.shared = false;
        // A deletion is not validated, and a year outside the range may not serialize as RFC 3339.
        if !YEAR_RANGE.contains(&self.date.year()) {
            self.date = NaiveDate::default();
        }
    }

    fn list_media_references(&self) -> Vec<(&'static str, Uuid)> {
        Vec::from_iter(self.photo_media_id.map(|id| ("photoMediaId", id)))
    }
}
