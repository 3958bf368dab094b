use std::process::Command;

use crewgrid_dev::process::{ServerProcess, create_serve_command};
use sqlx::{AssertSqlSafe, PgTransaction};
use url::Url;

use super::smtp_server::SmtpServer;
use crate::support::*;

pub const BINARY_PATH: &str = env!("CARGO_BIN_EXE_crewgrid-api");

/// The production binary on the database and media directory of `app`. The client of `app`, and so
/// every member that it creates, calls `process`.
pub struct ProductionServer {
    pub process: ServerProcess,
    pub smtp_server: SmtpServer,
    pub app: TestApp,
    command: Command,
}

pub fn create_command(app: &TestApp, smtp_server: &SmtpServer) -> Command {
    let media_url = Url::from_directory_path(app.media_directory.path()).unwrap();
    let mut command = create_serve_command(BINARY_PATH, &app.state.config);
    command
        .env("MEDIA_STORE_URL", media_url.as_str())
        .env("SMTP_URL", format!("smtp://{}", smtp_server.proxy.address))
        // Keeps four concurrent tests within PostgreSQL's default of 100 connections.
        .envs([("HTTP_WORKER_COUNT", "1"), ("DATABASE_POOL_SIZE", "4")]);
    command
}

impl ProductionServer {
    pub async fn start() -> Self {
        Self::start_with(spawn_app().await, &[]).await
    }

    /// `variables` are added to the environment of the process.
    pub async fn start_with(mut app: TestApp, variables: &[(&str, &str)]) -> Self {
        let smtp_server = SmtpServer::start().await;
        let mut command = create_command(&app, &smtp_server);
        command.envs(variables.iter().copied());
        let process = ServerProcess::start(&mut command).await.unwrap();
        app.instance.client = process.client.clone();
        Self {
            process,
            smtp_server,
            app,
            command,
        }
    }

    /// Starts a new process, on another port.
    pub async fn restart_process(&mut self) {
        self.process = ServerProcess::start(&mut self.command).await.unwrap();
        self.app.instance.client = self.process.client.clone();
    }
}

/// Returns a client that calls `api_url` with the access token of `member`.
pub fn create_client(api_url: &str, member: &ApiClient) -> ApiClient {
    ApiClient::new(api_url).with_token(member.access_token.as_ref().unwrap())
}

pub async fn execute_sql(app: &TestApp, statements: &'static str) {
    sqlx::raw_sql(statements)
        .execute(&app.state.pool)
        .await
        .unwrap();
}

/// Blocks writes to `table_name` until the transaction ends, which keeps a request in flight.
pub async fn lock_table(app: &TestApp, table_name: &str) -> PgTransaction<'static> {
    let mut transaction = app.state.pool.begin().await.unwrap();
    let statement = format!("LOCK TABLE {table_name} IN SHARE MODE");
    sqlx::query(AssertSqlSafe(statement))
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

/// Waits until `expected_count` statements are blocked by [`lock_table`].
pub async fn wait_for_blocked_writes(app: &TestApp, expected_count: usize) {
    let query = format!(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'
         HAVING count(*) >= {expected_count}"
    );
    wait_for_row(app, &query).await;
}
