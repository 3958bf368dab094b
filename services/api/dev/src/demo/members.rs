use std::collections::BTreeMap;

use anyhow::Result;
use chrono::TimeDelta;
use crewgrid_api::features::auth;
use crewgrid_dev::members::create_member;
use serde_json::Value;

use super::{Demo, format_email};

pub async fn seed_members(demo: &mut Demo) -> Result<()> {
    let profiles: BTreeMap<String, Value> =
        toml::from_str(include_str!("../../data/members.toml"))?;
    demo.set_clock_back(TimeDelta::days(80));
    for (handle, profile) in profiles {
        let member = create_member(
            &demo.instance.state,
            &demo.instance.client,
            &format_email(&handle),
            profile,
        )
        .await?;
        demo.members.insert(handle, member);
    }
    auth::grant_moderator(&demo.instance.state.pool, &format_email("moderator")).await
}
