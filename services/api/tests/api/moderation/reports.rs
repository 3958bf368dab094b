use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::{profiles::fixtures::collect_entry_field, support::*};

#[tokio::test]
async fn queue_shows_each_target_type_with_its_content_and_author() {
    let scenario = Scenario::create().await;

    for target_type in TARGET_TYPES {
        scenario.report_target(target_type).await;
    }

    let cases = scenario.list_cases("open").await;
    assert_eq!(cases.len(), TARGET_TYPES.len());
    for (case, target_type) in cases.iter().rev().zip(TARGET_TYPES) {
        assert!(
            case["reports"]
                .to_string()
                .contains(&build_marker(target_type)),
            "{case}"
        );
        assert_eq!(collect_entry_field(&case["authors"], "name"), [AUTHOR_NAME]);
    }
}

#[tokio::test]
async fn reports_on_one_target_form_one_case() {
    let scenario = Scenario::create().await;
    let second_reporter = scenario.app.create_member().await;
    scenario.report_target("job").await;

    report_content(&second_reporter, "job", &scenario.ids["job"], "Fake job")
        .await
        .expect_success();

    let cases = scenario.list_cases("open").await;
    assert_eq!(cases.len(), 1);
    assert_eq!(
        collect_entry_field(&cases[0]["reports"], "reason"),
        ["Fake job", "Spam"]
    );
}

#[tokio::test]
async fn concurrent_reports_by_one_member_are_stored_once() {
    let scenario = Scenario::create().await;

    let responses = send_concurrently(async || {
        report_content(&scenario.viewer, "post", &scenario.ids["post"], "Spam").await
    })
    .await;

    assert!(responses.iter().all(|response| response.status == 201));
    assert_eq!(scenario.list_cases("open").await[0]["reportCount"], 1);
}

#[tokio::test]
async fn snapshot_keeps_the_text_from_before_an_edit() {
    let scenario = Scenario::create().await;
    scenario.report_target("post").await;

    let path = scenario.build_target_path("post");
    scenario
        .author
        .patch(path, json!({ "text": "Edited" }))
        .await
        .expect_success();

    let cases = scenario.list_cases("open").await;
    assert_eq!(cases[0]["reports"][0]["snapshotText"], build_marker("post"));
}

#[tokio::test]
async fn snapshot_keeps_the_image_of_a_deleted_post() {
    let scenario = Scenario::create().await;
    scenario.report_target("post").await;

    scenario
        .author
        .delete(scenario.build_target_path("post"))
        .await
        .expect_success();

    let cases = scenario.list_cases("open").await;
    let image_url = cases[0]["reports"][0]["snapshotImages"][0].get_str("url");
    assert_eq!(scenario.moderator.get(image_url).await.status, 200);
}

#[tokio::test]
async fn report_notifies_moderators_with_its_reason() {
    let scenario = Scenario::create().await;

    scenario.report_target("post").await;

    let page = scenario
        .moderator
        .get("/notifications")
        .await
        .expect_success();
    assert_eq!(page.collect_field("kind"), ["report_filed"]);
    assert_eq!(page.collect_field("excerpt"), ["Spam"]);
}

#[tokio::test]
async fn reporter_is_named_neither_to_the_author_nor_in_the_queue() {
    let scenario = Scenario::create().await;
    let reporter = scenario
        .app
        .create_member_with(json!({ "name": "Ottoline" }))
        .await;

    let report = report_content(&reporter, "post", &scenario.ids["post"], "Spam")
        .await
        .expect_success();
    let case = scenario.decide_report(&report, "hide").await;

    let notifications = scenario.author.get("/notifications").await.expect_success();
    for text in [case.to_string(), notifications.to_string()] {
        assert!(!text.contains(&reporter.name) && !text.contains(&reporter.id.to_string()));
    }
}

#[tokio::test]
async fn moderator_cannot_open_the_conversation_of_a_reported_message() {
    let scenario = Scenario::create().await;

    scenario.report_target("message").await;

    assert!(scenario.list_cases("open").await[0]["link"].is_null());
    let path = scenario.build_target_path("message");
    scenario
        .moderator
        .get(path)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn moderator_can_download_a_chat_image_only_once_it_is_reported() {
    let scenario = Scenario::create().await;
    let get_status = async || {
        scenario
            .moderator
            .get(&scenario.chat_image_url)
            .await
            .status
    };
    assert_eq!(get_status().await, 404);

    scenario.report_target("message").await;

    assert_eq!(get_status().await, 200);
}

#[tokio::test]
async fn message_cannot_be_reported_from_outside_its_conversation() {
    let scenario = Scenario::create().await;

    report_content(
        &scenario.moderator,
        "message",
        &scenario.ids["message"],
        "Spam",
    )
    .await
    .expect_error(404, "not_found");
}

#[tokio::test]
async fn blank_or_overlong_reason_returns_422() {
    let app = spawn_app().await;
    let reporter = app.create_member().await;

    for reason in [" ".to_owned(), "a".repeat(1001)] {
        report_content(&reporter, "post", &Uuid::new_v4().to_string(), &reason)
            .await
            .expect_field_error("reason");
    }
}
