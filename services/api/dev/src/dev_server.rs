use std::{
    net::TcpListener,
    path::{Path, PathBuf},
    sync::Arc,
};

use anyhow::{Context, Result, ensure};
use crewgrid_api::{config::Config, database, gateways::Gateways, startup, state::AppState};
use crewgrid_dev::{
    config::read_dev_config,
    database::{create_database_if_missing, drop_database, get_database_name},
    fakes::{ConsoleMailer, Fakes},
    members::PASSWORD,
};
use sqlx::PgPool;

use crate::demo;

pub async fn serve(skip_demo_data: bool) -> Result<()> {
    let mut config = read_dev_config()?;
    if !skip_demo_data && std::env::var_os("NEWS_FEED_URLS").is_none() {
        config.news_feed_urls = demo::serve_news_feeds()?;
    }
    let listener = TcpListener::bind(config.bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    let media_directory = get_media_directory(&config)?;

    create_database_if_missing(&config.database).await?;
    let pool = database::connect(&config.database).await?;
    database::migrate(&pool).await?;
    let has_users: bool = sqlx::query_scalar("SELECT EXISTS (SELECT FROM users)")
        .fetch_one(&pool)
        .await?;
    if !skip_demo_data && !has_users {
        println!("Seeding the demo data...");
        demo::seed_database(&config, &media_directory).await?;
    }

    println!(
        "\nThe Crewgrid API is at http://localhost:{}. Its mail is printed here.",
        listener.local_addr()?.port()
    );
    print_logins(&pool).await?;

    let gateways = Gateways {
        mailer: Arc::new(ConsoleMailer),
        ..Fakes::default().create_gateways(&media_directory)?
    };
    let state = AppState::new(config, pool, gateways);
    tokio::spawn(startup::cancel_on_signal(state.shutdown.clone()));
    startup::run_instance(state, listener).await
}

pub async fn reset_data() -> Result<()> {
    let config = read_dev_config()?;
    let database_name = get_database_name(&config.database)?;
    ensure!(
        database_name.ends_with("_dev"),
        "reset requires a database name that ends in _dev, got {database_name}"
    );

    drop_database(&config.database).await?;
    let media_directory = get_media_directory(&config)?;
    if media_directory.exists() {
        std::fs::remove_dir_all(media_directory)?;
    }
    println!("Dropped {database_name} and its media files.");
    Ok(())
}

fn get_media_directory(config: &Config) -> Result<PathBuf> {
    Ok(Path::new(env!("CARGO_MANIFEST_DIR"))
        .join(".media")
        .join(get_database_name(&config.database)?))
}

async fn print_logins(pool: &PgPool) -> Result<()> {
    let has_demo_data: bool =
        sqlx::query_scalar("SELECT EXISTS (SELECT FROM users WHERE email = ANY($1))")
            .bind(demo::LOGINS.map(|(_, handle)| demo::format_email(handle)))
            .fetch_one(pool)
            .await?;
    if !has_demo_data {
        println!("This database has no demo data. Create an account in the app.\n");
        return Ok(());
    }
    println!("Test logins, all with the password {PASSWORD}:");
    for (role, handle) in demo::LOGINS {
        println!("  {role:<23}{}", demo::format_email(handle));
    }
    println!();
    Ok(())
}
