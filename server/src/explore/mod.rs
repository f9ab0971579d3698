//! Search over public workouts.

mod queries;
pub mod routes;
pub mod types;
