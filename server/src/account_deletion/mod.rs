//! The request that deletes an account, the job that removes its data, and the confirmation mail.

pub mod confirmation;
pub mod removal;
pub mod routes;
