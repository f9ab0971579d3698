use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Who may read a workout or post, ordered from strictest to widest.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "visibility", rename_all = "snake_case")]
pub enum Visibility {
    Private,
    Followers,
    Public,
}
