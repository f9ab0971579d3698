//! The HTTP layer that all resources share.

pub(crate) mod extract;
mod middleware;
mod openapi;
pub mod router;
pub mod server;
pub mod state;
