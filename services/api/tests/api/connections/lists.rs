use chrono::TimeDelta;
use crewgrid_dev::network::{connect_members, request_connection};
use serde_json::json;

use super::{create_pending_request, list_member_ids};
use crate::support::*;

/// Returns two members with four mutual connections, and one other connection each.
async fn create_members_with_mutual_connections(app: &TestApp) -> (SignedInMember, SignedInMember) {
    let (viewer, member) = (app.create_member().await, app.create_member().await);
    for name in ["Dale", "Anneke", "Carlos", "Birgit"] {
        let mutual = app.create_member_with(json!({ "name": name })).await;
        connect_members(&viewer, &mutual).await;
        connect_members(&mutual, &member).await;
    }
    connect_members(&viewer, &app.create_member().await).await;
    connect_members(&member, &app.create_member().await).await;
    (viewer, member)
}

#[tokio::test]
async fn pending_requests_are_filtered_by_direction() {
    let app = spawn_app().await;
    let (requester, member, _) = create_pending_request(&app).await;
    let addressee = app.create_member().await;
    request_connection(&member, &addressee)
        .await
        .expect_success();

    for (direction, expected_id) in [("incoming", requester.id), ("outgoing", addressee.id)] {
        let path = format!("/connections?status=pending&direction={direction}");
        assert_eq!(list_member_ids(&member, &path).await, [expected_id]);
    }
}

#[tokio::test]
async fn connections_of_both_directions_are_paged_newest_first() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let mut expected_ids = Vec::new();
    for is_requester in [true, false, false, true, false] {
        let other = app.create_member().await;
        app.advance_clock(TimeDelta::minutes(1));
        let (requester, addressee) = if is_requester {
            (&member, &other)
        } else {
            (&other, &member)
        };
        connect_members(requester, addressee).await;
        expected_ids.insert(0, other.id);
    }

    assert_eq!(
        list_member_ids(&member, "/connections?limit=2").await,
        expected_ids
    );
}

#[tokio::test]
async fn connections_are_filtered_by_text() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let expected = app
        .create_member_with(json!({ "name": "Sofía Muñoz" }))
        .await;
    connect_members(&member, &expected).await;
    connect_members(&member, &app.create_member().await).await;

    assert_eq!(
        list_member_ids(&member, "/connections?q=muno").await,
        [expected.id]
    );
}

#[tokio::test]
async fn profile_counts_mutual_connections_and_names_the_first_three() {
    let app = spawn_app().await;
    let (viewer, member) = create_members_with_mutual_connections(&app).await;

    let profile = viewer
        .get(format!("/profiles/{}", member.id))
        .await
        .expect_success();

    let mutual = &profile["mutualConnections"];
    let names: Vec<_> = mutual["members"]
        .as_array()
        .unwrap()
        .iter()
        .map(|member| &member["name"])
        .collect();
    assert_eq!(mutual["count"], 4);
    assert_eq!(names, ["Anneke", "Birgit", "Carlos"]);
}

#[tokio::test]
async fn mutual_connections_are_paged_by_name() {
    let app = spawn_app().await;
    let (viewer, member) = create_members_with_mutual_connections(&app).await;

    let path = format!("/profiles/{}/mutual-connections?limit=3", member.id);
    let items = collect_pages(&viewer, &path).await;

    let names: Vec<_> = items.iter().map(|item| &item["name"]).collect();
    assert_eq!(names, ["Anneke", "Birgit", "Carlos", "Dale"]);
}
