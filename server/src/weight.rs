use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "weight_unit", rename_all = "snake_case")]
pub enum WeightUnit {
    Kg,
    Lb,
}

/// Rounds `weight_kg` to the stored precision of 4 decimal places.
pub fn round_weight(weight_kg: f64) -> f64 {
    // Adding 0.0 turns -0.0, the sum of no weights, into 0.0.
    (weight_kg * 10_000.0).round() / 10_000.0 + 0.0
}
