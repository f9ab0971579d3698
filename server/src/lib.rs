//! The HTTP API of Knurl. Each resource has a module with its routes, queries and types.

mod accounts;
pub mod auth;
mod body_entries;
mod cards;
pub mod config;
pub mod database;
mod error;
mod exercises;
mod explore;
mod feed;
mod follows;
mod health;
pub mod http;
mod limits;
mod media;
mod pagination;
mod posts;
mod saves;
mod sessions;
mod sync;
mod timestamp;
mod users;
mod validation;
mod visibility;
mod weight;
mod workouts;
