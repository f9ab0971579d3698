//! Workouts that a trainer writes into a client's records.

pub mod conflicts;
pub mod queries;
pub mod routes;
pub mod types;
mod writes;
