//! HTTP tests. Each test gets its own database on the PostgreSQL server at `DATABASE_URL`.

mod access_rules;
mod accounts;
mod auth;
mod exercises;
mod explore;
mod feed;
mod follows;
mod http;
mod media;
mod post_visibility;
mod posts;
mod saves;
mod support;
mod sync;
mod trainers;
mod users;
mod workers;
mod workouts;
