//! Trainer mode: invites, links, a trainer's view of their clients, assignments and feedback.

pub mod assignments;
pub mod clients;
pub mod feedback;
pub mod invites;
pub mod links;
pub mod mode;
