//! What sync needs from a record of any kind.

use std::mem::discriminant;

use uuid::Uuid;

use super::types::SyncRecord;
use crate::error::ApiResult;
use crate::posts::types::Post;
use crate::timestamp::Timestamp;
use crate::validation::Validator;
use crate::workouts::types::Workout;

/// The rules of one record kind.
pub trait RecordData {
    /// Converts the content to its stored form: trimmed text, rounded weights.
    fn normalize(&mut self);

    fn validate(&self, validator: &mut Validator);

    /// Overwrites the fields that a push cannot set. `stored` is the server's current record.
    fn set_server_fields(&mut self, owner_id: Uuid, stored: Option<&SyncRecord>);

    /// Removes the user's content, which a tombstone does not keep.
    fn clear_content(&mut self);

    fn list_exercise_ids(&self) -> Vec<Uuid> {
        Vec::new()
    }

    /// Returns each media id with the name of the field that holds it.
    fn list_media_references(&self) -> Vec<(&'static str, Uuid)> {
        Vec::new()
    }
}

/// Evaluates `$expression` with `$data` bound to the payload of any variant.
macro_rules! match_data {
    ($record:expr, $data:ident => $expression:expr) => {
        match $record {
            SyncRecord::Exercise($data) => $expression,
            SyncRecord::Workout($data) => $expression,
            SyncRecord::Session($data) => $expression,
            SyncRecord::BodyEntry($data) => $expression,
            SyncRecord::Post($data) => $expression,
        }
    };
}

impl SyncRecord {
    pub fn id(&self) -> Uuid {
        match_data!(self, data => data.id)
    }

    pub fn created_at(&self) -> Timestamp {
        match_data!(self, data => data.created_at)
    }

    pub fn updated_at(&self) -> Timestamp {
        match_data!(self, data => data.updated_at)
    }

    pub fn is_deleted(&self) -> bool {
        match_data!(self, data => data.deleted)
    }

    pub fn data(&self) -> &dyn RecordData {
        match_data!(self, data => data)
    }

    pub fn as_workout(&self) -> Option<&Workout> {
        match self {
            Self::Workout(workout) => Some(workout),
            _ => None,
        }
    }

    pub fn as_post(&self) -> Option<&Post> {
        match self {
            Self::Post(post) => Some(post),
            _ => None,
        }
    }

    pub fn list_media_ids(&self) -> Vec<Uuid> {
        let references = self.data().list_media_references();
        references.into_iter().map(|(_, id)| id).collect()
    }

    pub fn has_same_kind(&self, other: &Self) -> bool {
        discriminant(self) == discriminant(other)
    }

    /// Ignores timestamps. Any two tombstones have the same content.
    pub fn has_same_content(&self, other: &Self) -> bool {
        let mut other = other.clone();
        other.set_timestamps(self.created_at(), self.updated_at());
        if let (Self::Workout(workout), Self::Workout(other)) = (self, &mut other) {
            other.schedule_updated_at = workout.schedule_updated_at;
        }
        *self == other || (self.is_deleted() && other.is_deleted())
    }

    pub fn normalize_and_validate(&mut self) -> ApiResult<()> {
        match_data!(self, data => data.normalize());
        let mut validator = Validator::default();
        self.data().validate(&mut validator);
        validator.into_result()
    }

    /// Also keeps the stored `createdAt`, and clamps timestamps in the future to the server's time.
    pub fn set_server_fields(&mut self, owner_id: Uuid, stored: Option<&Self>) {
        let now = Timestamp::now();
        let created_at = stored.map_or(self.created_at().min(now), Self::created_at);
        self.set_timestamps(created_at, self.updated_at().min(now));
        match_data!(self, data => data.set_server_fields(owner_id, stored));
    }

    pub fn into_tombstone(mut self) -> Self {
        match_data!(&mut self, data => {
            data.deleted = true;
            data.clear_content();
        });
        self
    }

    fn set_timestamps(&mut self, created_at: Timestamp, updated_at: Timestamp) {
        match_data!(self, data => (data.created_at, data.updated_at) = (created_at, updated_at));
    }
}
