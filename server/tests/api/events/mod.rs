mod connection;
mod messages;
pub mod replica;
