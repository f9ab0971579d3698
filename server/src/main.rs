use std::io::{IsTerminal, Write, stdout};

use clap::Parser;
use knurl_server::config::Config;
use knurl_server::http::router::build_openapi;
use knurl_server::http::server::serve;
use tracing_subscriber::EnvFilter;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Migrate the database, then serve the API and run jobs until SIGINT or SIGTERM
    Serve(Box<Config>),
    /// Print the OpenAPI document as JSON
    Openapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve(config) => {
            initialize_logging();
            serve(*config).await?;
        }
        Command::Openapi => writeln!(stdout(), "{}", build_openapi().to_pretty_json()?)?,
    }
    Ok(())
}

fn initialize_logging() {
    let filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new("info,sqlx=warn"));
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(stdout().is_terminal())
        .init();
}
