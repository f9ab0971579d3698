//! The content of feed cards, computed when a post or its source is written.

pub mod content;
pub mod types;
