use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::follows::types::FollowState;
use crate::pagination::Cursor;
use crate::posts::types::PostType;
use crate::timestamp::Timestamp;
use crate::users::types::UserSummary;

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "activity_kind", rename_all = "snake_case")]
pub enum ActivityKind {
    Follow,
    FollowRequest,
    FollowAccepted,
    Like,
    Comment,
    Save,
    WorkoutAssigned,
    AssignmentUpdated,
    AssignmentWithdrawn,
    AssignmentConflict,
    Feedback,
    TrainerLinkStarted,
    TrainerLinkEnded,
}

/// The activity is deleted with the post, comment, workout or feedback that it names.
pub struct NewActivity {
    pub kind: ActivityKind,
    pub actor_id: Uuid,
    pub recipient_id: Uuid,
    pub post_id: Option<Uuid>,
    pub comment_id: Option<Uuid>,
    pub workout_id: Option<Uuid>,
    /// Replaces `workout_id` for a workout that no longer exists.
    pub workout_title: Option<String>,
    pub feedback_id: Option<Uuid>,
}

impl NewActivity {
    pub fn new(kind: ActivityKind, actor_id: Uuid, recipient_id: Uuid) -> Self {
        Self {
            kind,
            actor_id,
            recipient_id,
            post_id: None,
            comment_id: None,
            workout_id: None,
            workout_title: None,
            feedback_id: None,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Activity {
    pub id: Uuid,
    pub kind: ActivityKind,
    pub actor: UserSummary,
    /// The viewer's relation to the actor.
    pub follow_state: FollowState,
    /// Whether the viewer is the actor's active trainer.
    pub is_actor_client: bool,
    pub created_at: Timestamp,
    pub is_read: bool,
    /// Set for `like`, `comment`, and `save` of a session post that links to no workout.
    #[schema(required)]
    pub post_id: Option<Uuid>,
    #[schema(required)]
    pub post_type: Option<PostType>,
    /// Set for `save` of a workout, and for an assignment that is not withdrawn.
    #[schema(required)]
    pub workout_id: Option<Uuid>,
    /// Set for `feedback`.
    #[schema(required)]
    pub session_id: Option<Uuid>,
    /// The title of the post, workout or session, or the exercise name of a graph post.
    #[schema(required)]
    pub title: Option<String>,
    /// The text of the comment or feedback.
    #[schema(required)]
    pub body: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivityPage {
    pub activities: Vec<Activity>,
    /// Null on the last page.
    #[schema(required, value_type = Option<String>)]
    pub next_cursor: Option<Cursor>,
}

/// Each count is capped at 100.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivityCounts {
    pub unread_count: i64,
    pub follow_request_count: i64,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivityReadRequest {
    /// `createdAt` of the newest activity that was displayed. Later activities stay unread.
    pub newest_created_at: Timestamp,
}
