//! Comments on posts.

mod queries;
pub mod routes;
pub mod types;
