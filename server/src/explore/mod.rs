//! Search over public workouts and users.

mod planning;
pub mod routes;
mod suggestions;
pub mod types;
mod users;
pub mod workouts;
