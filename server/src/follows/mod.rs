//! Follows and follow requests.

mod queries;
pub mod routes;
pub mod types;
