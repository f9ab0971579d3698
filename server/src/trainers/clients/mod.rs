//! What a trainer reads about their clients.

mod progress;
mod queries;
pub mod routes;
mod types;
