use uuid::Uuid;

use super::types::{Post, PostType};
use crate::error::FieldErrorCode;
use crate::limits;
use crate::sync::record::RecordData;
use crate::sync::types::SyncRecord;
use crate::validation::{Validator, trim_optional_text};
use crate::visibility::Visibility;

impl RecordData for Post {
    /// Also clears the fields that do not apply to the post's type.
    fn normalize(&mut self) {
        trim_optional_text(&mut self.caption);
        trim_optional_text(&mut self.title);
        if self.post_type != PostType::Session {
            self.title = None;
        }
        if self.post_type != PostType::Graph {
            self.graph = None;
        }
        if self.post_type != PostType::Timeline {
            self.timeline_parts = None;
        }
        if !matches!(self.post_type, PostType::Session | PostType::Graph) {
            self.media_id = None;
        }
    }

    fn validate(&self, validator: &mut Validator) {
        match self.post_type {
            PostType::Workout => {}
            PostType::Session => validator.check_required("title", &self.title),
            PostType::Graph => validator.check_required("graph", &self.graph),
            PostType::Timeline => validator.check_required("timelineParts", &self.timeline_parts),
        }
        validator.check_text("caption", &self.caption, limits::CAPTION_LENGTH);
        validator.check_text("title", &self.title, limits::TITLE_LENGTH);
        if let Some(graph) = self.graph {
            validator.check_number(
                "graph.latestValue",
                graph.latest_value,
                limits::METRIC_VALUE,
            );
            validator.check_number("graph.gain", graph.gain, limits::METRIC_GAIN);
        }
        if self.post_type != PostType::Workout && self.visibility == Visibility::Private {
            let requirement = "must be followers or public, got private";
            validator.add_error("visibility", FieldErrorCode::InvalidValue, requirement);
        }
    }

    fn set_server_fields(&mut self, owner_id: Uuid, _stored: Option<&SyncRecord>) {
        self.author_id = owner_id;
    }

    fn clear_content(&mut self) {
        self.caption = None;
        self.title = None;
        self.media_id = None;
        self.graph = None;
    }

    fn list_exercise_ids(&self) -> Vec<Uuid> {
        Vec::from_iter((self.post_type == PostType::Graph).then_some(self.ref_id))
    }

    fn list_media_references(&self) -> Vec<(&'static str, Uuid)> {
        Vec::from_iter(self.media_id.map(|id| ("mediaId", id)))
    }
}
