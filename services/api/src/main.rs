use std::net::TcpListener;

use anyhow::Context;
use clap::Parser;
use crewgrid_api::{
    config::{Config, GatewayConfig, Variables},
    database,
    features::auth,
    gateways::Gateways,
    openapi, startup,
    state::AppState,
};
use sqlx::PgPool;

/// The Crewgrid server. It reads its configuration from environment variables.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Migrate the database, then serve HTTP and run background tasks
    Serve,
    /// Migrate the database
    Migrate,
    /// Give the moderator role to the account with this confirmed email address
    GrantModerator { email: String },
    /// Print the OpenAPI document
    ExportOpenapi,
}

#[tokio::main(worker_threads = 2)]
async fn main() -> anyhow::Result<()> {
    startup::init_logging("warn,crewgrid_api=info");
    match Command::parse() {
        Command::Serve => serve().await?,
        Command::Migrate => database::migrate(&connect_database().await?).await?,
        Command::GrantModerator { email } => {
            auth::grant_moderator(&connect_database().await?, &email).await?;
            println!("Granted the moderator role to {email}");
        }
        Command::ExportOpenapi => println!("{}", openapi::build_document().to_pretty_json()?),
    }
    Ok(())
}

async fn connect_database() -> anyhow::Result<PgPool> {
    database::connect(&Variables::from_environment().require("DATABASE_URL")?).await
}

async fn serve() -> anyhow::Result<()> {
    let variables = Variables::from_environment();
    let config = Config::read(&variables)?;
    let gateway_config = GatewayConfig::read(&variables)?;

    let pool = database::connect(&config.database).await?;
    let gateways = Gateways::create(gateway_config, pool.clone())?;
    let state = AppState::new(config, pool, gateways);
    database::migrate(&state.pool).await?;

    let bind_address = state.config.bind_address;
    let listener = TcpListener::bind(bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    tokio::spawn(startup::cancel_on_signal(state.shutdown.clone()));
    startup::run_instance(state, listener).await
}
