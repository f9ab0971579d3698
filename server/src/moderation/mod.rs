//! The subcommands with which a moderator acts on reports.

mod command;
mod content;
mod reports;
mod users;

pub use command::ModerationCommand;
