//! The HTTP layer that all resources share.

mod client_address;
pub(crate) mod extract;
mod middleware;
mod openapi;
mod rate_limit;
pub mod router;
pub mod server;
pub mod state;
