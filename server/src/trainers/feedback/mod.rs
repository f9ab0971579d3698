//! A trainer's messages about a client's session.

mod queries;
pub mod routes;
mod types;
