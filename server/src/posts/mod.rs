//! Shared workouts, sessions, graphs and body entries.

pub mod projection;
pub mod queries;
mod record;
pub mod routes;
pub mod stored_content;
pub mod types;
