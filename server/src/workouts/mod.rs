//! Training plans.

pub mod attribution;
pub mod projection;
pub mod queries;
mod record;
pub mod routes;
pub mod types;
