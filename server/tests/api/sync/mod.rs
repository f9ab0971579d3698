mod conflicts;
mod deletions;
mod limits;
mod pull;
mod push;
mod replays;
mod statement_count;
