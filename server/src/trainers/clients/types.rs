use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::exercises::types::ExerciseSummary;
use crate::pagination::Cursor;
use crate::sessions::types::Session;
use crate::timestamp::Timestamp;
use crate::trainers::assignments::types::Assignment;
use crate::trainers::invites::types::TrainerInvite;
use crate::users::types::UserSummary;
use crate::weight::WeightUnit;

#[derive(Debug, Serialize, ToSchema)]
pub struct TrainerHub {
    /// In the order of their display names.
    pub clients: Vec<ClientSummary>,
    /// Newest first.
    pub invites: Vec<TrainerInvite>,
}

/// The inputs from which the app derives a client's week.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClientSummary {
    pub link_id: Uuid,
    pub user: UserSummary,
    pub joined_at: Timestamp,
    /// Newest first: the sessions of the last 9 days, which contain the current week of every time
    /// zone, or else the last session.
    pub recent_sessions: Vec<ClientSessionSummary>,
    /// One for each workout that the viewer assigned.
    pub schedules: Vec<AssignmentSchedule>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClientSessionSummary {
    pub id: Uuid,
    pub title: String,
    pub started_at: Timestamp,
    pub utc_offset_minutes: i32,
    /// The name of each exercise with a personal best in the session.
    pub personal_best_exercise_names: Vec<String>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignmentSchedule {
    /// ISO weekdays: 1 is Monday.
    pub scheduled_weekdays: Vec<i32>,
    /// The last change of `scheduledWeekdays`. Other edits of the workout do not affect it.
    pub updated_at: Timestamp,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ClientDetail {
    pub summary: ClientSummary,
    /// Newest first.
    pub assignments: Vec<Assignment>,
    /// Each exercise that `assignments` refers to, once.
    pub exercises: Vec<ExerciseSummary>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClientSessionPage {
    /// Newest first.
    pub sessions: Vec<Session>,
    /// Each exercise that `sessions` refers to, once.
    pub exercises: Vec<ExerciseSummary>,
    #[schema(required, value_type = Option<String>)]
    pub next_cursor: Option<Cursor>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ClientSessionDetail {
    pub session: Session,
    /// Each exercise that `session` refers to, once.
    pub exercises: Vec<ExerciseSummary>,
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ClientProgressParams {
    pub exercise_id: Option<Uuid>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ClientProgress {
    /// Newest first. Each is reduced to the exercises that it was selected for.
    pub sessions: Vec<Session>,
    /// Each exercise that `sessions` refers to, once.
    pub exercises: Vec<ExerciseSummary>,
}

/// A body entry without its photo and note.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BodyWeight {
    pub id: Uuid,
    pub date: NaiveDate,
    pub weight_kg: f64,
    pub entered_unit: WeightUnit,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct BodyWeightList {
    /// Newest first.
    pub entries: Vec<BodyWeight>,
}
