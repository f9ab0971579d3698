use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::pagination::{Cursor, truncate_to_page};
use crate::posts::queries::FeedPostRow;
use crate::posts::types::FeedPost;

/// `following` is the viewer and their followees; `latest` is every public post.
#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FeedScope {
    #[default]
    Following,
    Latest,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct FeedParams {
    /// Defaults to `following`.
    pub scope: Option<FeedScope>,
    /// `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    pub cursor: Option<Cursor>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedPage {
    pub posts: Vec<FeedPost>,
    /// Null on the last page.
    #[schema(required, value_type = Option<String>)]
    pub next_cursor: Option<Cursor>,
}

impl From<Vec<FeedPostRow>> for FeedPage {
    fn from(mut rows: Vec<FeedPostRow>) -> Self {
        let next_cursor = truncate_to_page(&mut rows, |row| {
            Cursor::from_date_time(row.created_at, row.id)
        });
        let posts = rows.into_iter().map(FeedPost::from).collect();
        Self { posts, next_cursor }
    }
}
