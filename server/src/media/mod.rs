//! Ownership of images and videos.

pub mod queries;
