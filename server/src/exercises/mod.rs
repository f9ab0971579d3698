//! The exercise catalogue and custom exercises.

pub mod catalogue;
pub mod copy;
pub mod muscles;
pub mod projection;
pub mod queries;
mod record;
pub mod routes;
pub mod types;
