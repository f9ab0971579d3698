//! Saving a workout or session post as the viewer's own private workout.

mod copy;
pub mod routes;
mod types;
