//! Logged training sessions.

mod estimated_max;
pub mod projection;
mod record;
mod sets;
pub mod types;
