//! Body weight, photos and notes.

pub mod projection;
mod record;
pub mod types;
