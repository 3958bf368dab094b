use std::collections::BTreeMap;

use anyhow::Result;
use chrono::TimeDelta;
use crewgrid_dev::{
    members::SignedInMember,
    network::{answer_request, connect_members, follow_member, request_connection},
};
use serde::Deserialize;
use serde_json::json;

use super::Demo;

#[derive(Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
struct MemberNetwork {
    connections: Vec<String>,
    pending_requests: Vec<String>,
    declined_requests: Vec<String>,
    follows: Vec<String>,
    companies: Vec<String>,
    message_privacy: Option<String>,
}

pub async fn seed_network(demo: &Demo) -> Result<()> {
    let networks: BTreeMap<String, MemberNetwork> =
        toml::from_str(include_str!("../../data/network.toml"))?;
    for (handle, network) in &networks {
        let member = demo.get_member(handle);
        seed_follows(demo, member, network).await;
        seed_requests(demo, member, network).await;
        if let Some(privacy) = &network.message_privacy {
            member
                .patch("/me/profile", json!({ "messagePrivacy": privacy }))
                .await
                .expect_success();
        }
    }
    Ok(())
}

async fn seed_follows(demo: &Demo, member: &SignedInMember, network: &MemberNetwork) {
    demo.set_clock_back(TimeDelta::days(60));
    for handle in &network.follows {
        follow_member(member, demo.get_member(handle))
            .await
            .expect_success();
    }
    for company_name in &network.companies {
        let path = format!("/companies/{}/follow", demo.record_ids[company_name]);
        member.put(path, json!({})).await.expect_success();
    }
}

async fn seed_requests(demo: &Demo, member: &SignedInMember, network: &MemberNetwork) {
    for (handle, index) in network.connections.iter().zip(0..) {
        demo.set_clock_back(TimeDelta::days(62 + index));
        connect_members(member, demo.get_member(handle)).await;
    }

    demo.set_clock_back(TimeDelta::days(1));
    for handle in &network.pending_requests {
        request_connection(member, demo.get_member(handle))
            .await
            .expect_success();
    }
    for handle in &network.declined_requests {
        let addressee = demo.get_member(handle);
        let request = request_connection(member, addressee).await.expect_success();
        answer_request(addressee, &request, "decline")
            .await
            .expect_success();
    }
}
