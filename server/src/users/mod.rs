//! Profiles as other users see them.

pub mod queries;
pub mod routes;
pub mod types;
