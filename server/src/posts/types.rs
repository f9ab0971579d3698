use anyhow::Context;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::stored_content::StoredContent;
use crate::cards::types::PostContent;
use crate::exercises::types::ExerciseSummary;
use crate::media::url::MediaUrl;
use crate::sessions::types::{PersonalBest, SessionExercise};
use crate::timestamp::Timestamp;
use crate::users::types::UserSummary;
use crate::visibility::Visibility;

/// A post as its author stores it. The server sets `authorId`, and `visibility` of a workout post.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Post {
    pub id: Uuid,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    pub deleted: bool,
    pub author_id: Uuid,
    #[serde(rename = "type")]
    pub post_type: PostType,
    /// The workout, session, exercise (graph post) or body entry (timeline post).
    pub ref_id: Uuid,
    pub visibility: Visibility,
    #[schema(required)]
    pub caption: Option<String>,
    /// Required for a session post, and null for the other types.
    #[schema(required)]
    pub title: Option<String>,
    /// The image of a graph post or the photo of a session post.
    #[schema(required)]
    pub media_id: Option<Uuid>,
    #[schema(required)]
    pub graph: Option<GraphSummary>,
    #[schema(required)]
    pub timeline_parts: Option<TimelineParts>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PostType {
    Workout,
    Session,
    Graph,
    Timeline,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GraphSummary {
    pub metric: ProgressMetric,
    pub range: GraphRange,
    pub latest_value: f64,
    pub gain: f64,
}

/// The value that an exercise's graph plots.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProgressMetric {
    EstimatedMax,
    Reps,
    Assistance,
    Duration,
    Distance,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum GraphRange {
    OneMonth,
    ThreeMonths,
    OneYear,
    AllTime,
}

/// The parts of a body entry that a timeline post includes.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct TimelineParts {
    pub photo: bool,
    pub weight: bool,
    pub note: bool,
}

/// A post as a viewer sees it in a list.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedPost {
    pub id: Uuid,
    pub author: UserSummary,
    pub created_at: Timestamp,
    pub visibility: Visibility,
    #[schema(required)]
    pub caption: Option<String>,
    /// The graph image, session photo or body photo.
    #[schema(required)]
    pub media_id: Option<Uuid>,
    /// Null until the image is ready.
    #[schema(required)]
    pub image_url: Option<MediaUrl>,
    /// The workout of a workout post, or the workout that a session post links to.
    #[schema(required)]
    pub workout_id: Option<Uuid>,
    /// The viewer's copy, made by saving this post or its workout.
    #[schema(required)]
    pub saved_copy_id: Option<Uuid>,
    pub like_count: i32,
    pub comment_count: i32,
    pub liked_by_viewer: bool,
    #[schema(value_type = PostContent)]
    pub content: StoredContent,
}

impl FeedPost {
    pub fn parse_content(&self) -> anyhow::Result<PostContent> {
        serde_json::from_str(self.content.as_str())
            .with_context(|| format!("the content of post {} is not a PostContent", self.id))
    }
}

/// A post with the sets behind its card. The three lists are empty unless it is a session post.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostDetail {
    pub post: FeedPost,
    /// Done sets only. `note` and `completedAt` are always null.
    pub session_exercises: Vec<SessionExercise>,
    pub personal_bests: Vec<PersonalBest>,
    /// Each exercise that `sessionExercises` refers to, once.
    pub exercises: Vec<ExerciseSummary>,
}
