use serde_json::{Value, json};

use super::{create_project, join_project};
use crate::support::*;

/// Returns the app, the owner, a member who has not joined, and the project's id.
async fn spawn_app_with_project(status: &str) -> (TestApp, SignedInMember, SignedInMember, String) {
    let app = spawn_app().await;
    let (owner, member) = (app.create_member().await, app.create_member().await);
    let project_id = create_project(&owner, json!({ "status": status })).await;
    (app, owner, member, project_id)
}

async fn get_member_count(viewer: &ApiClient, project_id: &str) -> Value {
    viewer
        .get(format!("/projects/{project_id}"))
        .await
        .expect_success()["memberCount"]
        .take()
}

#[tokio::test]
async fn concurrent_joins_by_one_member_count_once() {
    let (_app, _owner, member, project_id) = spawn_app_with_project("active").await;

    let responses = send_concurrently(async || join_project(&member, &project_id).await).await;

    assert!(
        responses
            .iter()
            .all(|response| response.body["memberCount"] == 2)
    );
}

#[tokio::test]
async fn members_are_listed_in_join_order_with_their_role() {
    let (_app, owner, member, project_id) = spawn_app_with_project("planning").await;
    join_project(&member, &project_id).await.expect_success();

    let members = collect_pages(&owner, &format!("/projects/{project_id}/members?limit=1")).await;

    assert_eq!(
        members
            .iter()
            .map(|row| row.get_str("role"))
            .collect::<Vec<_>>(),
        ["owner", "member"]
    );
}

#[tokio::test]
async fn owner_is_notified_of_a_join() {
    let (_app, owner, member, project_id) = spawn_app_with_project("active").await;

    join_project(&member, &project_id).await.expect_success();

    assert_eq!(
        owner.get("/notifications").await.body.collect_field("kind"),
        ["project_joined"]
    );
}

#[tokio::test]
async fn completed_project_cannot_be_joined() {
    let (_app, _owner, member, project_id) = spawn_app_with_project("completed").await;

    join_project(&member, &project_id)
        .await
        .expect_error(409, "conflict");
}

#[tokio::test]
async fn owner_can_leave_only_after_a_transfer() {
    let (_app, owner, member, project_id) = spawn_app_with_project("active").await;
    join_project(&member, &project_id).await.expect_success();
    let membership_path = format!("/projects/{project_id}/membership");
    owner
        .delete(&membership_path)
        .await
        .expect_error(409, "conflict");

    owner
        .put(
            format!("/projects/{project_id}/owner"),
            json!({ "userId": member.id }),
        )
        .await
        .expect_success();

    assert_eq!(
        owner.delete(&membership_path).await.expect_success()["memberCount"],
        1
    );
}

#[tokio::test]
async fn transfer_to_someone_who_has_not_joined_is_rejected() {
    let (_app, owner, member, project_id) = spawn_app_with_project("active").await;

    owner
        .put(
            format!("/projects/{project_id}/owner"),
            json!({ "userId": member.id }),
        )
        .await
        .expect_field_error("userId");
}

#[tokio::test]
async fn suspended_member_leaves_the_count() {
    let (app, owner, member, project_id) = spawn_app_with_project("active").await;
    join_project(&member, &project_id).await.expect_success();

    insert_suspension(&app, &member).await;

    assert_eq!(get_member_count(&owner, &project_id).await, 1);
}

#[tokio::test]
async fn leaving_removes_the_join_notification() {
    let (_app, owner, member, project_id) = spawn_app_with_project("active").await;
    join_project(&member, &project_id).await.expect_success();

    member
        .delete(format!("/projects/{project_id}/membership"))
        .await
        .expect_success();

    assert!(
        owner
            .get("/notifications")
            .await
            .body
            .get_items()
            .is_empty()
    );
}

#[tokio::test]
async fn member_search_matches_the_start_of_each_word_of_a_name() {
    let (app, owner, _member, project_id) = spawn_app_with_project("active").await;
    for profile in [
        json!({ "name": "Sofía Muñoz" }),
        json!({ "name": "Owen Reid", "headline": "Munitions Diver" }),
    ] {
        let member = app.create_member_with(profile).await;
        join_project(&member, &project_id).await.expect_success();
    }

    for text in ["MUN", "munoz+so"] {
        let page = owner
            .get(format!("/projects/{project_id}/members?q={text}"))
            .await
            .expect_success();

        let names: Vec<_> = page
            .get_items()
            .iter()
            .map(|row| row["member"].get_str("name"))
            .collect();
        assert_eq!(names, ["Sofía Muñoz"], "{text}");
    }
}

#[tokio::test]
async fn members_who_block_each_other_are_subtracted_once_from_each_others_count() {
    let (app, owner, viewer, project_id) = spawn_app_with_project("active").await;
    let blocked = app.create_member().await;
    for member in [&viewer, &blocked] {
        join_project(member, &project_id).await.expect_success();
    }

    insert_block(&app, &viewer, &blocked).await;
    insert_block(&app, &blocked, &viewer).await;

    assert_eq!(get_member_count(&viewer, &project_id).await, 2);
    assert_eq!(get_member_count(&owner, &project_id).await, 3);
}

#[tokio::test]
async fn blocked_and_suspended_member_is_subtracted_once() {
    let (app, owner, member, project_id) = spawn_app_with_project("active").await;
    join_project(&member, &project_id).await.expect_success();

    insert_block(&app, &owner, &member).await;
    insert_suspension(&app, &member).await;

    assert_eq!(get_member_count(&owner, &project_id).await, 1);
}

#[tokio::test]
async fn member_can_leave_a_project_that_they_may_no_longer_see() {
    let (app, owner, member, project_id) = spawn_app_with_project("active").await;
    join_project(&member, &project_id).await.expect_success();
    insert_block(&app, &owner, &member).await;

    let response = member
        .delete(format!("/projects/{project_id}/membership"))
        .await;

    assert_eq!(response.status, 204);
    assert_eq!(app.count_rows("project_members").await, 1);
}
