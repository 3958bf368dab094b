use std::io::Read;

use anyhow::Result;
use crewgrid_api::startup;
use crewgrid_dev::{
    config::read_test_config,
    database::{TemporaryDatabase, disable_synchronous_commit},
    fakes::Fakes,
    instance::ServerInstance,
};
use serde_json::json;
use url::Url;

use crate::{control, demo};

#[derive(clap::Args)]
pub struct Options {
    /// Seed the demo data
    #[arg(long)]
    demo: bool,
    /// The first instance's port; 0 picks a free one
    #[arg(long, default_value_t = 0)]
    port: u16,
    /// The web version's address, for links in mail
    #[arg(long)]
    app_url: Option<Url>,
    /// A news feed to ingest; repeatable
    #[arg(long)]
    news_feed_url: Vec<Url>,
    /// The number of server instances on the one database
    #[arg(long, default_value_t = 1, value_parser = clap::value_parser!(u8).range(1..))]
    instances: u8,
}

/// Prints one JSON line with the addresses, then serves until standard input closes or a signal
/// arrives.
pub async fn serve(options: Options) -> Result<()> {
    let mut config = read_test_config()?;
    let database = TemporaryDatabase::create(&config.database).await?;
    let media_directory = tempfile::tempdir()?;
    config.database = disable_synchronous_commit(&database.options);
    config.app_url = options.app_url.unwrap_or(config.app_url);
    config.news_feed_urls = options.news_feed_url;
    if options.demo {
        demo::seed_database(&config, media_directory.path()).await?;
        config.news_feed_urls.extend(demo::serve_news_feeds()?);
    }

    let fakes = Fakes::default();
    let gateways = fakes.create_gateways(media_directory.path())?;
    let mut instances = Vec::new();
    for index in 0..options.instances {
        config
            .bind_address
            .set_port(if index == 0 { options.port } else { 0 });
        instances.push(ServerInstance::start(config.clone(), gateways.clone()).await?);
    }
    let state = &instances[0].state;
    let task_worker = startup::create_task_worker(state).await?;
    let control_url = control::start_control_server(&instances[0], fakes)?;

    tokio::spawn(startup::cancel_on_signal(state.shutdown.clone()));
    let shutdown_guard = state.shutdown.clone().drop_guard();
    std::thread::spawn(move || {
        let _shutdown_guard = shutdown_guard;
        std::io::stdin().read_to_end(&mut Vec::new())
    });

    let instance_urls: Vec<&str> = instances
        .iter()
        .map(|instance| instance.url.as_str())
        .collect();
    println!(
        "{}",
        json!({ "apiUrl": instance_urls[0], "controlUrl": control_url, "instanceUrls": instance_urls })
    );
    Ok(task_worker.run().await?)
}
