//! What a trainer reads about their clients.

mod queries;
pub mod routes;
mod types;
