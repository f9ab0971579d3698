//! Keyset pagination for lists ordered by `(sort key, id)` descending.

use chrono::{DateTime, Datelike, Utc};
use serde::{Deserialize, Serialize};
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::timestamp::YEAR_RANGE;

const PAGE_SIZE: usize = 20;

/// The `LIMIT` of a page query. The extra row shows whether another page exists.
pub const PAGE_QUERY_LIMIT: i64 = PAGE_SIZE as i64 + 1;

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageParams {
    /// `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    pub cursor: Option<Cursor>,
}

impl PageParams {
    pub fn cursor(&self) -> Cursor {
        self.cursor.unwrap_or(Cursor::START)
    }
}

/// The position of the last row of a page. Clients treat its string form as opaque.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
#[serde(into = "String", try_from = "String")]
pub struct Cursor {
    pub sort_key: i64,
    pub id: Uuid,
}

#[derive(Debug, thiserror::Error)]
#[error("cursor must be the nextCursor of a previous page")]
pub struct InvalidCursor;

impl Cursor {
    /// Precedes every row, so that the first page uses the same statement as later pages. The sort
    /// key is 9999-01-01 in microseconds, which also exceeds every count.
    pub const START: Self = Self {
        sort_key: 253_370_764_800_000_000,
        id: Uuid::max(),
    };

    pub fn from_date_time(date_time: DateTime<Utc>, id: Uuid) -> Self {
        Self {
            sort_key: date_time.timestamp_micros(),
            id,
        }
    }

    pub fn to_date_time(self) -> ApiResult<DateTime<Utc>> {
        DateTime::from_timestamp_micros(self.sort_key)
            .filter(|date_time| YEAR_RANGE.contains(&date_time.year()))
            .ok_or_else(|| ApiError::BadRequest(InvalidCursor.to_string()))
    }
}

impl From<Cursor> for String {
    fn from(cursor: Cursor) -> Self {
        format!("{}_{}", cursor.sort_key, cursor.id.simple())
    }
}

impl TryFrom<String> for Cursor {
    type Error = InvalidCursor;

    fn try_from(text: String) -> Result<Self, InvalidCursor> {
        let (sort_key, id) = text.split_once('_').ok_or(InvalidCursor)?;
        Ok(Self {
            sort_key: sort_key.parse().or(Err(InvalidCursor))?,
            id: id.parse().or(Err(InvalidCursor))?,
        })
    }
}

/// Truncates `rows` to one page, and returns the cursor of the next page if there is one.
pub fn truncate_to_page<Row>(
    rows: &mut Vec<Row>,
    get_cursor: impl Fn(&Row) -> Cursor,
) -> Option<Cursor> {
    if rows.len() <= PAGE_SIZE {
        return None;
    }
    rows.truncate(PAGE_SIZE);
    rows.last().map(get_cursor)
}
