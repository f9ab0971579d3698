mod assignment_edits;
mod assignments;
mod clients;
mod feedback;
pub mod fixture;
mod hub;
mod invites;
mod links;
mod schedules;
