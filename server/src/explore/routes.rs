use super::suggestions::suggest_terms;
use super::types::{ExplorePage, SearchSuggestions, UserSearchParams, WorkoutSearchParams};
use super::users::{list_users_to_follow, search_visible_users};
use super::workouts::search_public_workouts;
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::ApiResult;
use crate::http::extract::{Json, Query};
use crate::limits;
use crate::pagination::PageParams;
use crate::users::lists::UserPage;
use crate::validation::{Validator, trim_optional_text};

/// Search public workouts, most saved first, 20 per page.
///
/// The search ignores letter case, accents and punctuation.
#[utoipa::path(
    get,
    path = "/explore",
    tag = "explore",
    params(WorkoutSearchParams, PageParams),
    responses((status = OK, body = ExplorePage))
)]
pub async fn search_workouts(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Query(mut search): Query<WorkoutSearchParams>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<ExplorePage>> {
    normalize_and_validate_search_text(&mut search.q)?;
    let workouts =
        search_public_workouts(&mut connection, viewer.id, &search, page.cursor()).await?;
    Ok(Json(workouts))
}

/// Suggest up to 6 other search terms, each of which has results under the same filters.
#[utoipa::path(
    get,
    path = "/explore/suggestions",
    tag = "explore",
    params(WorkoutSearchParams),
    responses((status = OK, body = SearchSuggestions))
)]
pub async fn suggest_search_terms(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Query(mut search): Query<WorkoutSearchParams>,
) -> ApiResult<Json<SearchSuggestions>> {
    normalize_and_validate_search_text(&mut search.q)?;
    Ok(Json(
        suggest_terms(&mut connection, viewer.id, &search).await?,
    ))
}

/// Search users, 20 per page.
///
/// The user whose handle equals `q` is first, and the others are ordered by follower count.
#[utoipa::path(
    get,
    path = "/explore/users",
    tag = "explore",
    params(UserSearchParams, PageParams),
    responses((status = OK, body = UserPage))
)]
pub async fn search_users(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Query(mut search): Query<UserSearchParams>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<UserPage>> {
    normalize_and_validate_search_text(&mut search.q)?;
    let users = search_visible_users(
        &mut connection,
        viewer.id,
        search.q.as_deref(),
        page.cursor(),
    )
    .await?;
    Ok(Json(users))
}

/// List users with public content whom the viewer does not follow, most followed first, 20 per page.
#[utoipa::path(
    get,
    path = "/explore/suggested-users",
    tag = "explore",
    params(PageParams),
    responses((status = OK, body = UserPage))
)]
pub async fn list_suggested_users(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<UserPage>> {
    let users = list_users_to_follow(&mut *connection, viewer.id, page.cursor()).await?;
    Ok(Json(users))
}

fn normalize_and_validate_search_text(search_text: &mut Option<String>) -> ApiResult<()> {
    trim_optional_text(search_text);
    let mut validator = Validator::default();
    validator.check_text("q", &*search_text, limits::SEARCH_TEXT_LENGTH);
    validator.into_result()
}
