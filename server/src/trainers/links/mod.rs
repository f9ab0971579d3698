//! The link between a trainer and a client.

pub mod queries;
pub mod routes;
mod types;
