//! The page type that all lists of users share.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;

use super::types::UserSummary;
use crate::follows::types::FollowState;
use crate::pagination::{Cursor, truncate_to_page};

/// A user in a list, with the viewer's relation to them.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserListEntry {
    pub user: UserSummary,
    pub follower_count: i32,
    pub approves_followers: bool,
    pub follow_state: FollowState,
    pub follows_viewer: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserPage {
    pub users: Vec<UserListEntry>,
    /// Null on the last page.
    #[schema(required, value_type = Option<String>)]
    pub next_cursor: Option<Cursor>,
}

/// A row of a list that is ordered by the time of a follow, request or like.
pub struct DatedUserRow {
    pub entry: Json<UserListEntry>,
    pub created_at: DateTime<Utc>,
}

/// A row of a list that is ordered by a number, such as the follower count.
pub struct RankedUserRow {
    pub entry: Json<UserListEntry>,
    pub sort_key: i32,
}

impl From<Vec<DatedUserRow>> for UserPage {
    fn from(mut rows: Vec<DatedUserRow>) -> Self {
        let next_cursor = truncate_to_page(&mut rows, |row| {
            Cursor::from_date_time(row.created_at, row.entry.user.id)
        });
        let users = rows.into_iter().map(|row| row.entry.0).collect();
        Self { users, next_cursor }
    }
}

impl From<Vec<RankedUserRow>> for UserPage {
    fn from(mut rows: Vec<RankedUserRow>) -> Self {
        let next_cursor = truncate_to_page(&mut rows, |row| Cursor {
            sort_key: row.sort_key.into(),
            id: row.entry.user.id,
        });
        let users = rows.into_iter().map(|row| row.entry.0).collect();
        Self { users, next_cursor }
    }
}
