use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewReport {
    pub target: ReportTarget,
    pub target_id: Uuid,
    pub reason: ReportReason,
    #[schema(required)]
    pub details: Option<String>,
}

#[derive(Clone, Copy, Debug, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_target", rename_all = "snake_case")]
pub enum ReportTarget {
    User,
    Post,
    Comment,
    Workout,
}

#[derive(Clone, Copy, Debug, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_reason", rename_all = "snake_case")]
pub enum ReportReason {
    Spam,
    Harassment,
    Nudity,
    Dangerous,
    Other,
}

/// A report's target as the reporter saw it.
pub struct TargetSnapshot {
    pub owner_id: Uuid,
    pub excerpt: String,
    pub media_ids: Vec<Uuid>,
}

/// A report as a moderator reads it.
pub struct Report {
    pub id: Uuid,
    pub created_at: DateTime<Utc>,
    pub reporter_id: Uuid,
    pub reporter_handle: String,
    pub reported_user_id: Uuid,
    pub reported_user_handle: String,
    pub target: String,
    pub target_id: Uuid,
    pub reason: String,
    pub excerpt: String,
    pub media_ids: Vec<Uuid>,
    pub details: Option<String>,
}
