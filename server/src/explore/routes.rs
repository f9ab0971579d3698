use axum::extract::State;
use sqlx::PgPool;

use super::queries::search_public_workouts;
use super::types::{ExplorePage, ExploreParams};
use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::http::extract::{Json, Query};
use crate::limits;
use crate::pagination::{Cursor, truncate_to_page};
use crate::validation::{Validator, trim_optional_text};

/// Search public workouts, most saved first, 20 per page.
///
/// The search ignores letter case, accents and punctuation.
#[utoipa::path(
    get,
    path = "/explore",
    tag = "explore",
    params(ExploreParams),
    responses((status = OK, body = ExplorePage))
)]
pub async fn search_workouts(
    State(pool): State<PgPool>,
    viewer: Viewer,
    Query(mut params): Query<ExploreParams>,
) -> ApiResult<Json<ExplorePage>> {
    trim_optional_text(&mut params.q);
    let mut validator = Validator::default();
    validator.check_text("q", &params.q, limits::SEARCH_TEXT_LENGTH);
    validator.into_result()?;

    let mut workouts = search_public_workouts(&pool, viewer.id, &params).await?;
    let next_cursor = truncate_to_page(&mut workouts, |workout| Cursor {
        sort_key: workout.save_count.into(),
        id: workout.id,
    });
    Ok(Json(ExplorePage {
        workouts,
        next_cursor,
    }))
}
