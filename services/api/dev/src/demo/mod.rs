//! A fictional industry, created through the real API with the clock set back.

mod applications;
mod chat;
mod companies;
mod forum;
mod generated_applicants;
mod images;
mod jobs;
mod members;
mod moderation;
mod network;
mod news;
mod posts;
mod profiles;
mod projects;

use std::{collections::BTreeMap, net::Ipv4Addr, path::Path};

use anyhow::Result;
use chrono::{NaiveDate, TimeDelta, Utc};
use crewgrid_api::config::Config;
use crewgrid_dev::{
    database::disable_synchronous_commit, fakes::Fakes, instance::ServerInstance,
    members::SignedInMember,
};
pub use news::serve_news_feeds;

/// The role and handle of each test login.
pub const LOGINS: [(&str, &str); 4] = [
    ("Member", "member"),
    ("Free company admin", "free-admin"),
    ("Premium company admin", "premium-admin"),
    ("Moderator", "moderator"),
];

pub fn format_email(handle: &str) -> String {
    format!("{handle}@crewgrid.test")
}

fn add_days_to_today(day_count: i64) -> NaiveDate {
    Utc::now().date_naive() + TimeDelta::days(day_count)
}

pub async fn seed_database(config: &Config, media_directory: &Path) -> Result<()> {
    let fakes = Fakes::default();
    let config = Config {
        bind_address: (Ipv4Addr::LOCALHOST, 0).into(),
        database: disable_synchronous_commit(&config.database),
        ..config.clone()
    };
    let instance = ServerInstance::start(config, fakes.create_gateways(media_directory)?).await?;
    let mut demo = Demo {
        instance,
        fakes,
        members: BTreeMap::new(),
        record_ids: BTreeMap::new(),
    };

    members::seed_members(&mut demo).await?;
    companies::seed_companies(&mut demo).await?;
    profiles::seed_profiles(&demo).await?;
    network::seed_network(&demo).await?;
    companies::seed_admins(&demo).await?;
    jobs::seed_jobs(&mut demo).await?;
    generated_applicants::seed_generated_applicants(&demo).await?;
    applications::seed_applications(&demo).await?;
    projects::seed_projects(&mut demo).await?;
    posts::seed_posts(&demo).await?;
    forum::seed_forum(&demo).await?;
    chat::seed_chat(&demo).await?;
    moderation::seed_moderation(&mut demo).await?;

    // The mail and push for these past events are not delivered.
    let pool = &demo.instance.state.pool;
    sqlx::query(
        "SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))",
    )
    .execute(pool)
    .await?;
    sqlx::query("ANALYZE").execute(pool).await?;
    Ok(())
}

struct Demo {
    instance: ServerInstance,
    fakes: Fakes,
    /// By handle, as in `data/members.toml`.
    members: BTreeMap<String, SignedInMember>,
    /// Ids that later steps need, by company name, job title or project title.
    record_ids: BTreeMap<String, String>,
}

impl Demo {
    fn get_member(&self, handle: &str) -> &SignedInMember {
        self.members
            .get(handle)
            .unwrap_or_else(|| panic!("no demo member has the handle {handle}"))
    }

    /// Makes the following requests happen `age` before the real time.
    fn set_clock_back(&self, age: TimeDelta) {
        self.fakes.clock.set_time(Utc::now() - age);
    }
}
