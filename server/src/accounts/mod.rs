//! The viewer's own profile and settings.

pub mod queries;
pub mod routes;
pub mod types;
