use std::io::{IsTerminal, Write, stdout};

use clap::Parser;
use knurl_server::config::{Config, DatabaseConfig};
use knurl_server::database::open_database;
use knurl_server::http::router::build_openapi;
use knurl_server::http::server::run_server;
use knurl_server::moderation::ModerationCommand;
use tracing_subscriber::EnvFilter;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Migrate the database, then serve the API and run jobs until SIGINT or SIGTERM
    Serve(Box<Config>),
    /// Print the OpenAPI document as JSON
    Openapi,
    /// Read and act on users' reports
    Moderate {
        #[command(flatten)]
        database: DatabaseConfig,
        #[command(subcommand)]
        command: ModerationCommand,
    },
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve(config) => {
            initialize_logging();
            run_server(*config).await?;
        }
        Command::Openapi => writeln!(stdout(), "{}", build_openapi().to_pretty_json()?)?,
        Command::Moderate { database, command } => {
            let pool = open_database(&database).await?;
            writeln!(stdout(), "{}", command.run(&pool).await?)?;
        }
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
