//! The switch that makes a user a trainer.

mod queries;
pub mod routes;
mod types;
