//! Pages of posts, newest first.

mod queries;
pub mod routes;
pub mod types;
