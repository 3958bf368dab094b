use serde_json::json;

use super::{create_project, join_project};
use crate::support::*;

async fn list_titles(viewer: &ApiClient, query: &str) -> Vec<String> {
    let projects = collect_pages(viewer, &format!("/projects?limit=1&{query}")).await;
    projects
        .iter()
        .map(|project| project.get_str("title").to_owned())
        .collect()
}

#[tokio::test]
async fn category_and_status_filters_combine() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    for (title, category, status) in [
        ("A", "technology", "active"),
        ("B", "technology", "planning"),
        ("C", "upstream", "active"),
    ] {
        create_project(
            &owner,
            json!({ "title": title, "category": category, "status": status }),
        )
        .await;
    }

    assert_eq!(list_titles(&owner, "category=technology").await, ["B", "A"]);
    assert_eq!(
        list_titles(&owner, "category=technology&status=active").await,
        ["A"]
    );
}

#[tokio::test]
async fn member_filter_lists_owned_and_joined_projects() {
    let app = spawn_app().await;
    let (member, other_owner) = (app.create_member().await, app.create_member().await);
    create_project(&member, json!({ "title": "Owned" })).await;
    create_project(&other_owner, json!({ "title": "Unrelated" })).await;
    join_project(
        &member,
        &create_project(&other_owner, json!({ "title": "Joined" })).await,
    )
    .await
    .expect_success();

    assert_eq!(
        list_titles(&other_owner, &format!("memberId={}", member.id)).await,
        ["Joined", "Owned"]
    );
}

#[tokio::test]
async fn search_ranks_a_title_above_a_description() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    for (title, description) in [
        ("ROV tooling", ""),
        ("Survey", "Uses a remotely operated vehicle"),
        ("Solar", ""),
    ] {
        create_project(
            &owner,
            json!({ "title": title, "description": description }),
        )
        .await;
    }

    assert_eq!(
        list_titles(&owner, "q=rov").await,
        ["ROV tooling", "Survey"]
    );
}

#[tokio::test]
async fn search_combines_with_the_member_filter() {
    let app = spawn_app().await;
    let (member, other_owner) = (app.create_member().await, app.create_member().await);
    create_project(&member, json!({ "title": "Cable guide" })).await;
    create_project(&other_owner, json!({ "title": "Cable survey" })).await;

    assert_eq!(
        list_titles(&member, &format!("q=cable&memberId={}", member.id)).await,
        ["Cable guide"]
    );
}

#[tokio::test]
async fn block_hides_the_owners_projects() {
    let app = spawn_app().await;
    let (owner, blocked) = (app.create_member().await, app.create_member().await);
    create_project(&owner, json!({})).await;

    insert_block(&app, &owner, &blocked).await;

    assert!(list_titles(&blocked, "").await.is_empty());
}
