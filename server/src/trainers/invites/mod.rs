//! Single-use codes that admit a client.

mod code;
pub mod lookup;
pub mod queries;
pub mod routes;
pub mod types;
