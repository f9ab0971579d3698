//! Live events. The triggers of `migrations/0008_live_events.sql` publish them, the [`listener`] of
//! each process receives them, and its [`hub`] routes them to the recipient's WebSockets.

pub mod hub;
pub mod listener;
pub(crate) mod routes;
pub mod socket;
pub(crate) mod types;
