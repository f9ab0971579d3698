//! Follows and follow requests.

mod lists;
pub mod queries;
pub mod requests;
pub mod routes;
pub mod types;
