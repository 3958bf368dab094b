use std::hash::{DefaultHasher, Hash, Hasher};

use anyhow::{Context, Result};
use crewgrid_api::database::{self, MIGRATOR};
use sqlx::{AssertSqlSafe, ConnectOptions, Connection, PgConnection, postgres::PgConnectOptions};
use uuid::Uuid;

/// A migrated database with a random name. Dropping the value drops the database.
pub struct TemporaryDatabase {
    pub options: PgConnectOptions,
}

impl TemporaryDatabase {
    /// Creates the database on the server that `server_options` addresses.
    pub async fn create(server_options: &PgConnectOptions) -> Result<Self> {
        let mut connection = connect_to_server(server_options).await?;
        let template_name = prepare_template(&mut connection, server_options).await?;
        let name = format!("crewgrid_test_{}", Uuid::new_v4().simple());
        execute_statement(
            &mut connection,
            format!("CREATE DATABASE {name} TEMPLATE {template_name}"),
        )
        .await?;
        connection.close().await?;
        Ok(Self {
            options: server_options.clone().database(&name),
        })
    }
}

impl Drop for TemporaryDatabase {
    fn drop(&mut self) {
        // `drop` may run inside a runtime, which cannot block on a future, so it uses a thread.
        let options = self.options.clone();
        let thread = std::thread::spawn(move || {
            actix_web::rt::System::new().block_on(drop_database(&options))
        });
        if let Ok(Err(error)) = thread.join() {
            eprintln!("cannot drop the temporary database: {error:#}");
        }
    }
}

pub async fn create_database_if_missing(options: &PgConnectOptions) -> Result<()> {
    let mut connection = connect_to_server(options).await?;
    let name = get_database_name(options)?;
    if !list_database_names(&mut connection)
        .await?
        .iter()
        .any(|existing| existing == name)
    {
        create_empty_database(&mut connection, name)
            .await
            .with_context(|| describe_setup(options))?;
    }
    Ok(connection.close().await?)
}

pub async fn drop_database(options: &PgConnectOptions) -> Result<()> {
    let mut connection = connect_to_server(options).await?;
    let name = get_database_name(options)?;
    // Unless the role is a superuser, `WITH (FORCE)` fails while an autovacuum worker is connected.
    sqlx::query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = $1 AND usename = current_user",
    )
    .bind(name)
    .execute(&mut connection)
    .await?;
    let statement = format!("DROP DATABASE IF EXISTS {}", quote_identifier(name));
    execute_statement(&mut connection, statement).await?;
    Ok(connection.close().await?)
}

/// Returns `options` with commits that do not wait for the disk, for data that can be recreated.
pub fn disable_synchronous_commit(options: &PgConnectOptions) -> PgConnectOptions {
    options.clone().options([("synchronous_commit", "off")])
}

pub fn get_database_name(options: &PgConnectOptions) -> Result<&str> {
    options
        .get_database()
        .context("DATABASE_URL must name a database")
}

/// Returns the name of a template database with the current migrations, creating it if needed.
/// Copying a template is several times faster than migrating.
async fn prepare_template(
    connection: &mut PgConnection,
    server_options: &PgConnectOptions,
) -> Result<String> {
    let checksums: Vec<_> = MIGRATOR
        .iter()
        .map(|migration| &migration.checksum)
        .collect();
    let owner = (server_options.get_username(), server_options.get_database());
    let name_prefix = format!("crewgrid_template_{:x}_", calculate_hash(owner));
    let template_name = format!("{name_prefix}{:x}", calculate_hash(checksums));

    sqlx::query("SELECT pg_advisory_lock(hashtext($1))")
        .bind(&name_prefix)
        .execute(&mut *connection)
        .await?;
    let names = list_database_names(connection).await?;
    if !names.contains(&template_name) {
        for outdated_name in names.iter().filter(|name| name.starts_with(&name_prefix)) {
            drop_database(&server_options.clone().database(outdated_name)).await?;
        }
        // The rename comes last, so that an interrupted run leaves no half-migrated template.
        let staging_name = format!("{name_prefix}staging");
        create_empty_database(connection, &staging_name)
            .await
            .with_context(|| describe_setup(server_options))?;
        let pool = database::connect(&server_options.clone().database(&staging_name)).await?;
        database::migrate(&pool).await?;
        pool.close().await;
        execute_statement(
            connection,
            format!("ALTER DATABASE {staging_name} RENAME TO {template_name}"),
        )
        .await?;
    }
    sqlx::query("SELECT pg_advisory_unlock_all()")
        .execute(connection)
        .await?;
    Ok(template_name)
}

pub async fn connect_to_server(options: &PgConnectOptions) -> Result<PgConnection> {
    options
        .clone()
        .database("postgres")
        .connect()
        .await
        .with_context(|| describe_setup(options))
}

fn describe_setup(options: &PgConnectOptions) -> String {
    format!(
        "cannot create databases on PostgreSQL at {}, port {}, as user {}.\n\n\
         Start PostgreSQL, or set another address:\n    \
         export DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/crewgrid_dev\n\n\
         On Debian and Ubuntu, this lets the current user create databases:\n    \
         sudo -u postgres createuser --createdb $USER",
        options.get_host(),
        options.get_port(),
        options.get_username(),
    )
}

async fn create_empty_database(connection: &mut PgConnection, name: &str) -> Result<()> {
    let statement = format!(
        "CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'",
        quote_identifier(name)
    );
    execute_statement(connection, statement).await
}

pub async fn list_database_names(connection: &mut PgConnection) -> Result<Vec<String>> {
    Ok(sqlx::query_scalar("SELECT datname::text FROM pg_database")
        .fetch_all(connection)
        .await?)
}

pub async fn execute_statement(connection: &mut PgConnection, statement: String) -> Result<()> {
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(connection)
        .await?;
    Ok(())
}

fn quote_identifier(name: &str) -> String {
    format!("\"{}\"", name.replace('"', "\"\""))
}

fn calculate_hash(value: impl Hash) -> u64 {
    let mut hasher = DefaultHasher::new();
    value.hash(&mut hasher);
    hasher.finish()
}
