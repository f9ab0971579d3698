//! Likes of posts.

mod queries;
pub mod routes;
