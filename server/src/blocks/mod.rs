//! Blocks, which hide two users from each other.

mod queries;
pub mod routes;
mod types;
