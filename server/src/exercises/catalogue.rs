use std::sync::LazyLock;

use uuid::Uuid;

use super::types::Catalogue;

const CATALOGUE_JSON: &str = include_str!("../../data/catalogue.json");

/// First read at start-up, so a malformed file stops the server before it accepts a request.
pub static CATALOGUE: LazyLock<Catalogue> = LazyLock::new(|| Catalogue {
    version: Uuid::new_v5(&Uuid::NAMESPACE_OID, CATALOGUE_JSON.as_bytes()).to_string(),
    exercises: serde_json::from_str(CATALOGUE_JSON)
        .expect("data/catalogue.json must be an array of CatalogueExercise"),
});
