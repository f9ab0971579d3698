//! Profiles as other users see them.

mod content;
pub mod lists;
pub mod queries;
pub mod routes;
pub mod types;
