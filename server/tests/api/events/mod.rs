mod connection;
mod messages;
mod replica;
