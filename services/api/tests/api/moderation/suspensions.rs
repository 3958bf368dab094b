use crewgrid_dev::socket_client::SocketClient;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::*;

const REASON: &str = "Asked applicants for a fee.";

async fn create_suspension() -> Scenario {
    let scenario = Scenario::create().await;
    suspend_member(&scenario.moderator, &scenario.author, REASON)
        .await
        .expect_success();
    scenario
}

async fn restore_author(scenario: &Scenario) {
    let path = format!("/moderation/suspensions/{}", scenario.author.id);
    scenario.moderator.delete(path).await.expect_success();
}

async fn sign_in_as_author(scenario: &Scenario) -> ApiResponse {
    let body = json!({ "email": scenario.author.email, "password": PASSWORD });
    scenario.app.client.post("/auth/login", body).await
}

async fn list_visible_target_types(scenario: &Scenario) -> Vec<&'static str> {
    let mut target_types = Vec::new();
    for target_type in TARGET_TYPES {
        let response = scenario
            .viewer
            .get(scenario.build_target_path(target_type))
            .await;
        if response
            .body
            .to_string()
            .contains(&build_marker(target_type))
        {
            target_types.push(target_type);
        }
    }
    target_types
}

#[tokio::test]
async fn suspension_ends_the_members_token_and_socket() {
    let app = spawn_app().await;
    let (moderator, member) = (app.create_moderator().await, app.create_member().await);
    let mut socket = SocketClient::connect(&member).await.unwrap();

    suspend_member(&moderator, &member, REASON)
        .await
        .expect_success();

    member.get("/me").await.expect_error(401, "unauthorized");
    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[tokio::test]
async fn sign_in_returns_403_with_the_reason() {
    let scenario = create_suspension().await;

    let response = sign_in_as_author(&scenario).await;

    assert_eq!(response.status, 403);
    assert!(response.body["error"].get_str("message").contains(REASON));
}

#[tokio::test]
async fn suspension_hides_everything_except_what_belongs_to_a_company() {
    let scenario = create_suspension().await;

    assert_eq!(
        list_visible_target_types(&scenario).await,
        ["job", "company"]
    );
}

#[tokio::test]
async fn restoration_shows_the_content_again() {
    let scenario = create_suspension().await;

    restore_author(&scenario).await;

    assert_eq!(list_visible_target_types(&scenario).await, TARGET_TYPES);
}

#[tokio::test]
async fn restored_member_can_sign_in() {
    let scenario = create_suspension().await;

    restore_author(&scenario).await;

    assert_eq!(sign_in_as_author(&scenario).await.status, 200);
}

#[tokio::test]
async fn list_shows_each_suspension_with_its_reason() {
    let scenario = create_suspension().await;

    let page = scenario
        .moderator
        .get("/moderation/suspensions")
        .await
        .expect_success();

    assert_eq!(page.collect_field("reason"), [REASON]);
}

#[tokio::test]
async fn repeated_requests_are_recorded_once() {
    let scenario = create_suspension().await;

    suspend_member(&scenario.moderator, &scenario.author, REASON)
        .await
        .expect_success();
    restore_author(&scenario).await;
    restore_author(&scenario).await;

    assert_eq!(
        scenario.list_actions().await.collect_field("kind"),
        ["restore", "suspend"]
    );
}

#[tokio::test]
async fn moderator_cannot_suspend_themselves() {
    let app = spawn_app().await;
    let moderator = app.create_moderator().await;

    suspend_member(&moderator, &moderator, REASON)
        .await
        .expect_error(403, "forbidden");
}

#[tokio::test]
async fn suspending_an_unknown_member_returns_404() {
    let app = spawn_app().await;
    let moderator = app.create_moderator().await;
    let path = format!("/moderation/suspensions/{}", Uuid::new_v4());

    moderator
        .put(path, json!({ "reason": REASON }))
        .await
        .expect_error(404, "not_found");
}
