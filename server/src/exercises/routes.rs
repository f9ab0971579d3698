use super::catalogue::CATALOGUE;
use super::types::Catalogue;
use crate::http::extract::Json;

/// Get the exercise catalogue, most common exercises first.
#[utoipa::path(
    get,
    path = "/exercises",
    tag = "exercises",
    responses((status = OK, body = Catalogue))
)]
pub async fn get_catalogue() -> Json<&'static Catalogue> {
    Json(&CATALOGUE)
}
