use serde_json::json;

use super::fixtures::use_every_feature;
use crate::{moderation::fixtures::Scenario, support::*};

#[tokio::test]
async fn export_of_a_new_member_has_only_the_account_and_profile() {
    let scenario = use_every_feature().await;
    let member = scenario.app.create_member().await;

    let export = member.get("/me/export").await.expect_success();

    assert_eq!(export["account"].get_str("email"), member.email);
    assert_eq!(export["profile"].get_str("name"), member.name);
    assert_eq!(export["activity"], json!({}));
}

#[tokio::test]
async fn export_has_every_kind_of_activity() {
    let scenario = use_every_feature().await;

    let export = scenario.author.get("/me/export").await.expect_success();

    let mut kinds: Vec<_> = export["activity"].as_object().unwrap().keys().collect();
    kinds.sort();
    assert_eq!(
        kinds,
        [
            "administeredCompanies",
            "applications",
            "blockedMembers",
            "comments",
            "connections",
            "feedback",
            "followedCompanies",
            "followedMembers",
            "likes",
            "messages",
            "notificationPreferences",
            "planOrders",
            "posts",
            "projects",
            "replies",
            "reports",
            "savedJobs",
            "savedSearches",
            "threads",
            "uploads",
        ]
    );
}

#[tokio::test]
async fn export_holds_no_password_hash_or_other_members_address() {
    let Scenario { author, viewer, .. } = &use_every_feature().await;

    let export = author.get("/me/export").await.expect_success().to_string();

    assert!(!export.contains("$argon2") && !export.contains(&viewer.email));
}
