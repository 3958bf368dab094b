mod control;
mod demo;
mod dev_server;
mod test_server;

use clap::Parser;
use crewgrid_api::startup;

/// Runs the Crewgrid server with fakes for mail and push.
#[derive(Parser)]
enum Command {
    /// Serve the development database, seeding it if it has no users
    Serve {
        /// Do not seed the demo data
        #[arg(long)]
        empty: bool,
    },
    /// Drop the development database and its media files
    Reset,
    /// Serve a temporary database until standard input closes
    TestServer(Box<test_server::Options>),
}

#[tokio::main(worker_threads = 2)]
async fn main() -> anyhow::Result<()> {
    startup::init_logging("warn,sqlx=error");
    match Command::parse() {
        Command::Serve { empty } => dev_server::serve(empty).await,
        Command::Reset => dev_server::reset_data().await,
        Command::TestServer(options) => test_server::serve(*options).await,
    }
}
