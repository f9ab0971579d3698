//! Users' reports of a profile, post, comment or workout.

pub mod mail;
pub mod queries;
pub mod routes;
mod targets;
pub mod text;
pub mod types;
